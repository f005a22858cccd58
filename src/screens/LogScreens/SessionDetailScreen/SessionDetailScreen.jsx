import { FlashList } from '@shopify/flash-list'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { useSessionPhotosQuery } from '../../../store/photos/index.js'
import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { deleteSession, useSessionQuery } from '../../../store/sessions/index.js'
import { useSessionStatsQuery } from '../../../store/stats/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, ButtonRow, DeleteButton, IconButton, Screen, SectionTitle, Text } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { RunRow } from '../../components/RunRow.jsx'
import { UnsavedRunsNotice } from '../../components/UnsavedRunsNotice.jsx'
import { useAction } from '../../hooks/useAction.js'
import { NotesSection } from './components/NotesSection.jsx'
import { PhotoSection } from './components/PhotoSection.jsx'
import { SessionSummary } from './components/SessionSummary.jsx'

// A longer run list starts collapsed, which limits the scroll distance to the photos and notes.
const COLLAPSED_RUN_COUNT = 10

const getRunId = run => run.id

export function SessionDetailScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { sessionId } = route.params
  const queries = [
    useSessionQuery(sessionId),
    useSessionRunsQuery(sessionId),
    useSessionStatsQuery(sessionId),
    useSessionPhotosQuery(sessionId)
  ]
  return (
    <RecordBoundary queries={queries} screenTitle={t('session.detailTitle')}>
      {(session, runs, stats, photos) => (
        <SessionDetail session={session} runs={runs} stats={stats} photos={photos} navigation={navigation} />
      )}
    </RecordBoundary>
  )
}

function SessionDetail ({ session, runs, stats, photos, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleRuns = isExpanded ? runs : runs.slice(0, COLLAPSED_RUN_COUNT)
  const { id: sessionId, drillType, firearmId, location, mode, isGuest } = session
  const openScreen = name => navigation.navigate(name, { sessionId })

  const [handleDelete] = useAction(async () => {
    await dispatch(deleteSession(sessionId))
    navigation.goBack()
  })

  const listHeader = (
    <View style={styles.section}>
      <UnsavedRunsNotice />
      <SessionSummary session={session} stats={stats} />
      <SectionTitle>{t('session.runs')}</SectionTitle>
      {runs.length === 0 && <Text color="secondary">{t('session.noRuns')}</Text>}
    </View>
  )

  const listFooter = (
    <View style={[styles.section, styles.listFooter]}>
      {visibleRuns.length < runs.length && (
        <Button
          icon="chevron-down"
          label={t('session.showAllRuns', { count: runs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button icon="keyboard-outline" label={t('session.typeRun')} onPress={() => openScreen('ManualRun')} />
      <PhotoSection session={session} photos={photos} />
      <NotesSection session={session} />
      <DeleteButton
        label={t('session.delete.action')}
        title={t('session.delete.title')}
        message={t('session.delete.message')}
        onConfirm={handleDelete}
      />
    </View>
  )

  const footer = (
    <ButtonRow>
      <Button label={t('session.share')} onPress={() => openScreen('ShareCard')} />
      <Button
        label={t('session.nextDrill')}
        onPress={() => navigation.navigate('NewSession', { initialValues: { firearmId, location, mode, isGuest } })}
      />
      <Button variant="primary" label={t('session.moreRuns')} onPress={() => openScreen('Timer')} />
    </ButtonRow>
  )
  const headerButtons = (
    <>
      {!isGuest && (
        <IconButton
          icon="chart-line"
          label={t('session.drillProgress')}
          onPress={() => navigation.navigate('DrillProgress', { drillType, sessionId })}
        />
      )}
      <IconButton icon="pencil-outline" label={t('session.editTitle')} onPress={() => openScreen('EditSession')} />
    </>
  )

  return (
    <Screen
      title={t('session.detailTitle')}
      isScrollable={false}
      scrollRef={listRef}
      headerRight={headerButtons}
      footer={footer}
    >
      <FlashList
        ref={listRef}
        data={visibleRuns}
        renderItem={({ item }) => <RunRow run={item} />}
        keyExtractor={getRunId}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
      />
    </Screen>
  )
}

function createStyles ({ unit }) {
  return {
    section: { gap: unit },
    listFooter: { paddingVertical: unit * 1.5 }
  }
}
