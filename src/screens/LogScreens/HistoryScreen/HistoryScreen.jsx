import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { Button, ButtonRow, EmptyState, IconButton, Screen } from '../../../ui/index.js'
import { DrillFilter, FirearmFilter } from '../../components/FilterSelects.jsx'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { SessionRow } from './components/SessionRow.jsx'
import { useHistoryPages } from './useHistoryPages.js'

const EMPTY_FILTER = { firearmId: null, drillKey: null }

// By default FlashList keeps the first visible row in position, which would hide a newly pulled session above it.
const SCROLL_ANCHORING = { disabled: true }

const renderSession = ({ item }) => <SessionRow session={item} />
const getSessionId = session => session.id

export function HistoryScreen ({ navigation }) {
  const { t } = useTranslation()
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const query = useHistoryPages(filter)
  const sessions = query.data
  const isFiltered = Boolean(filter.firearmId ?? filter.drillKey)
  const isEmpty = sessions?.length === 0
  const isLogIncomplete = useIsLogIncomplete()

  function renderContent () {
    if (isEmpty && isLogIncomplete) return null
    if (isEmpty && !isFiltered)
      return <EmptyState icon="history" title={t('history.empty.title')} message={t('history.empty.message')} />
    if (isEmpty) {
      return (
        <EmptyState icon="filter-off-outline" title={t('history.noMatch.title')} message={t('history.noMatch.message')}>
          <Button label={t('history.filter.clear')} onPress={() => setFilter(EMPTY_FILTER)} />
        </EmptyState>
      )
    }
    return (
      <FlashList
        data={sessions}
        renderItem={renderSession}
        keyExtractor={getSessionId}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={query.requestNextPage}
        onEndReachedThreshold={2}
      />
    )
  }

  const footer =
    isEmpty && !isFiltered ? (
      <Button
        variant="primary"
        icon="plus"
        label={t('home.newSession')}
        onPress={() => navigation.navigate('NewSession')}
      />
    ) : (
      <ButtonRow>
        <FirearmFilter value={filter.firearmId} onChange={firearmId => setFilter({ ...filter, firearmId })} />
        <DrillFilter value={filter.drillKey} onChange={drillKey => setFilter({ ...filter, drillKey })} />
      </ButtonRow>
    )
  const exportButton = (
    <IconButton
      icon="tray-arrow-up"
      label={t('history.export')}
      onPress={() => navigation.navigate('Export', { filter })}
    />
  )

  return (
    <Screen title={t('history.title')} isScrollable={false} headerRight={!isEmpty && exportButton} footer={footer}>
      <IncompleteLogNotice />
      <QueryBoundary queries={[query]}>{renderContent}</QueryBoundary>
    </Screen>
  )
}
