import { LIMITS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getCountedShots, getUncountedSounds } from '../../../domain/shots.js'
import { addShot, setShotRemoved, useRunEnvelopeQuery, useRunQuery } from '../../../store/runs/index.js'
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard.jsx'
import { Button, ButtonRow, ChipRow, IconButton, Screen } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useRunDeletion } from '../../hooks/useRunDeletion.js'
import { hasRunCard } from '../../LogScreens/ShareCardScreen/cardContent.js'
import { EnvelopeChart } from './components/EnvelopeChart.jsx'
import { RunNotices } from './components/RunNotices.jsx'
import { ScoreSummary } from './components/ScoreSummary.jsx'
import { ShotDialog } from './components/ShotDialog.jsx'
import { ShotRow } from './components/ShotRow.jsx'
import { SoundList } from './components/SoundList.jsx'
import { TimeBreakdown } from './components/TimeBreakdown.jsx'

const TYPICAL_DRAW_MS = 1500
const TYPICAL_SPLIT_MS = 250

export function RunDetailScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { runId } = route.params
  return (
    <RecordBoundary queries={[useRunQuery(runId), useRunEnvelopeQuery(runId)]} screenTitle={t('run.title')}>
      {(run, envelope) => <RunDetail run={run} envelope={envelope} navigation={navigation} />}
    </RecordBoundary>
  )
}

function RunDetail ({ run, envelope, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const handleDelete = useRunDeletion(navigation.goBack)
  const [applyCorrection] = useAction(dispatch, error => error.code === 'duplicate_shot_time' && t('run.duplicateTime'))
  const [editedShot, setEditedShot] = useState(null)

  const canAddShot = run.shots.length < LIMITS.shotsPerRun
  const sounds = canAddShot ? getUncountedSounds(run, envelope?.candidates ?? []) : []
  const lastString = run.attemptRuns.at(-1)
  const stringOptions = run.attemptRuns.filter(Boolean)
    .map(({ id, stringIndex }) => ({ value: id, label: t('run.string', { number: stringIndex + 1 }) }))
  // A typed or imported run can have times without shots; adding one shot would replace those times.
  const hasSummaryTimesOnly = run.status === 'complete' && run.shots.length === 0

  const handleAddShot = () =>
    setEditedShot({ timeMs: run.totalMs === null ? TYPICAL_DRAW_MS : run.totalMs + TYPICAL_SPLIT_MS })
  const handleEditTimes = () => navigation.navigate('ManualRun', { sessionId: run.sessionId, runId: run.id })
  const handleScore = () => navigation.navigate('ScoreRun', { runId: lastString.id })
  const handleShare = () => navigation.navigate('ShareCard', { sessionId: run.sessionId, runId: run.id })

  const footer = (
    <ButtonRow>
      {hasSummaryTimesOnly
        ? <Button icon="pencil-outline" label={t('run.editTimes')} onPress={handleEditTimes} />
        : <Button icon="plus" label={t('run.addShot')} disabled={!canAddShot} onPress={handleAddShot} />}
      {run.result.attempt.totalMs !== null && (
        <Button
          variant="primary"
          icon="crosshairs"
          label={t(lastString.result.score ? 'run.score.edit' : 'run.score.action')}
          onPress={handleScore}
        />
      )}
    </ButtonRow>
  )
  const headerButtons = (
    <>
      {hasRunCard(run) && <IconButton icon="share-variant-outline" label={t('shareCard.run')} onPress={handleShare} />}
      <IconButton icon="trash-can-outline" color="danger" label={t('run.delete')} onPress={() => handleDelete(run)} />
    </>
  )

  return (
    <Screen title={t('common.run.title', { number: run.number })} headerRight={headerButtons} footer={footer}>
      {run.attemptRuns.length > 1 && (
        <ChipRow
          label={t('run.strings')}
          options={stringOptions}
          value={run.id}
          onChange={runId => navigation.setParams({ runId })}
        />
      )}
      <TimeBreakdown run={run} />
      <RunNotices run={run} onCorrect={applyCorrection} />
      <ScoreSummary run={run} />
      {envelope && <EnvelopeChart envelope={envelope} shots={getCountedShots(run)} candidates={sounds} />}
      <View>
        {run.shots.map(shot => (
          // Restore replaces Remove at the same position. A new key makes it another region of the guard.
          <DoubleTapGuard key={`${shot.id} ${shot.removed}`}>
            <ShotRow
              run={run}
              shot={shot}
              onEdit={() => setEditedShot(shot)}
              onToggleRemoved={() => applyCorrection(setShotRemoved(run.id, shot.id, !shot.removed))}
            />
          </DoubleTapGuard>
        ))}
      </View>
      {sounds.length > 0 && <SoundList sounds={sounds} onCount={sound => applyCorrection(addShot(run.id, sound))} />}
      {editedShot && (
        <ShotDialog run={run} shot={editedShot} onCorrect={applyCorrection} onDismiss={() => setEditedShot(null)} />
      )}
    </Screen>
  )
}
