import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, EmptyState, IconButton, Screen } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { SessionFilterButton } from '../../components/SessionFilterButton.jsx'
import { DateFilterButton } from './components/DateFilterButton.jsx'
import { SessionList } from './components/SessionList.jsx'
import { useHistoryPages } from './useHistoryPages.js'

const EMPTY_FILTER = { firearmId: null, drillKey: null, mode: null, firstDay: null, lastDay: null }

export function HistoryScreen ({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const query = useHistoryPages(filter)
  const sessions = query.data
  const isFiltered = Object.values(filter).some(Boolean)
  const isEmpty = sessions?.length === 0
  const isLogIncomplete = useIsLogIncomplete()
  const updateFilter = changes => setFilter({ ...filter, ...changes })
  const clearFilter = () => setFilter(EMPTY_FILTER)

  function renderContent () {
    if (isEmpty && isLogIncomplete) return null
    if (isEmpty && !isFiltered) {
      return <EmptyState icon="history" title={t('history.empty.title')} message={t('history.empty.message')} />
    }
    if (isEmpty) {
      return (
        <EmptyState icon="filter-off-outline" title={t('history.noMatch.title')} message={t('history.noMatch.message')}>
          <Button label={t('history.filter.clear')} onPress={clearFilter} />
        </EmptyState>
      )
    }
    return <SessionList sessions={sessions} onEndReached={query.requestNextPage} />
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
      <View style={styles.filterRow}>
        <View style={styles.filterButton}>
          <SessionFilterButton filter={filter} onChange={updateFilter} onClear={clearFilter} />
        </View>
        <DateFilterButton filter={filter} onChange={updateFilter} />
      </View>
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

function createStyles ({ unit }) {
  return {
    filterRow: { flexDirection: 'row', gap: unit },
    filterButton: { flex: 1 }
  }
}
