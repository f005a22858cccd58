import { LIMITS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { addShot, setShotRemoved, setShotTime, useRunEnvelopeQuery, useRunQuery } from '../../../store/runs/index.js'
import { MIN_TYPED_TIME_MS, getCountedShots, getUnusedCandidates } from '../../../domain/shots.js'
import { Button, ButtonRow, IconButton, Screen, SecondsDialog } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useRunDeletion } from '../../hooks/useRunDeletion.js'
import { CandidateList } from './components/CandidateList.jsx'
import { EnvelopeChart } from './components/EnvelopeChart.jsx'
import { RunSummary } from './components/RunSummary.jsx'
import { ShotRow } from './components/ShotRow.jsx'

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
  // The shot whose time the dialog edits; a new shot has no id.
  const [editedShot, setEditedShot] = useState(null)

  const canAddShot = run.shots.length < LIMITS.shotsPerRun
  const candidates = envelope && canAddShot ? getUnusedCandidates(run, envelope.candidates) : []
  // A typed or imported run can have times without shots; adding one shot would replace those times.
  const hasSummaryTimesOnly = run.status === 'complete' && run.shots.length === 0

  const handleAddShot = () =>
    setEditedShot({ timeMs: run.totalMs === null ? TYPICAL_DRAW_MS : run.totalMs + TYPICAL_SPLIT_MS })
  const handleEditTimes = () => navigation.navigate('ManualRun', { sessionId: run.sessionId, runId: run.id })
  const handleScore = () => navigation.navigate('ScoreRun', { sessionId: run.sessionId, runId: run.id })

  const footer = (
    <ButtonRow>
      {hasSummaryTimesOnly
        ? <Button icon="pencil-outline" label={t('run.editTimes')} onPress={handleEditTimes} />
        : <Button icon="plus" label={t('run.addShot')} disabled={!canAddShot} onPress={handleAddShot} />}
      {run.totalMs !== null && (
        <Button
          variant="primary"
          icon="crosshairs"
          label={t(run.score ? 'run.score.edit' : 'run.score.action')}
          onPress={handleScore}
        />
      )}
    </ButtonRow>
  )
  const deleteButton = (
    <IconButton icon="trash-can-outline" color="danger" label={t('run.delete')} onPress={() => handleDelete(run)} />
  )

  return (
    <Screen title={t('common.run.title', { number: run.number })} headerRight={deleteButton} footer={footer}>
      <RunSummary run={run} />
      {envelope && <EnvelopeChart envelope={envelope} shots={getCountedShots(run)} candidates={candidates} />}
      <View>
        {run.shots.map(shot => (
          <ShotRow
            key={shot.id}
            run={run}
            shot={shot}
            onEdit={() => setEditedShot(shot)}
            onToggleRemoved={() => applyCorrection(setShotRemoved(run.id, shot.id, !shot.removed))}
          />
        ))}
      </View>
      {candidates.length > 0 && (
        <CandidateList candidates={candidates} onAdd={candidate => applyCorrection(addShot(run.id, candidate))} />
      )}
      {editedShot && (
        <SecondsDialog
          title={editedShot.id ? t('run.shot', { number: editedShot.index + 1 }) : t('run.addShot')}
          message={t('run.shotTimeMessage')}
          initialMs={editedShot.timeMs}
          minMs={MIN_TYPED_TIME_MS}
          maxMs={LIMITS.maxRunMs}
          onSubmit={timeMs =>
            applyCorrection(editedShot.id ? setShotTime(run.id, editedShot.id, timeMs) : addShot(run.id, { timeMs }))}
          onDismiss={() => setEditedShot(null)}
        />
      )}
    </Screen>
  )
}
