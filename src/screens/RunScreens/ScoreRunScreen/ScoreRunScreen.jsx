import { LIMITS, POWER_FACTORS, scoreSchema } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { setRunScore, useDefaultPowerFactorQuery, useRunQuery } from '../../../store/runs/index.js'
import { useStyles } from '../../../styles/index.js'
import { formatHitFactor, getHitFactor, getPoints, setHitCount } from '../../../domain/scoring.js'
import { getCountedShots } from '../../../domain/shots.js'
import { Button, DeleteButton, Screen, SegmentedControl, Stepper, Text } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.jsx'

// The most frequent first, so that a small screen shows them without scrolling.
const HIT_TYPE_ORDER = ['alpha', 'charlie', 'delta', 'miss', 'noShoot', 'steel', 'procedural']

export function ScoreRunScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { runId, sessionId } = route.params
  return (
    <RecordBoundary
      queries={[useRunQuery(runId), useDefaultPowerFactorQuery(sessionId)]}
      screenTitle={t('run.score.action')}
    >
      {(run, powerFactor) => <ScoreForm run={run} defaultPowerFactor={powerFactor} onClose={navigation.goBack} />}
    </RecordBoundary>
  )
}

function ScoreForm ({ run, defaultPowerFactor, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [editedScore, setEditedScore] = useState(null)
  const { leaveScreen, discardDialog } = useLeaveGuard(editedScore !== null)

  // Comstock scores the required hits, so make-up shots add none.
  const defaultScore = scoreSchema.parse({
    powerFactor: defaultPowerFactor,
    alpha: run.expectedShotCount ?? getCountedShots(run).length
  })
  const score = editedScore ?? run.score ?? defaultScore

  const [saveScore] = useAction(async savedScore => {
    await dispatch(setRunScore(run.id, savedScore))
    leaveScreen(onClose)
  })

  const footer = (
    <>
      <View role="group" aria-label={t('run.hitFactor')} style={styles.result}>
        <View style={styles.resultLabel}>
          <Text variant="label">{t('run.hitFactor')}</Text>
          <Text color="secondary">{t('run.score.points', { count: getPoints(score) })}</Text>
        </View>
        <Text variant="time" color="highlight">
          {formatHitFactor(getHitFactor({ score, totalMs: run.totalMs }) ?? 0)}
        </Text>
      </View>
      <Button variant="primary" label={t('common.save')} onPress={() => saveScore(score)} />
    </>
  )

  return (
    <Screen title={t('run.score.action')} footer={footer}>
      <SegmentedControl
        isLabelHidden
        label={t('run.score.powerFactor')}
        options={POWER_FACTORS.map(powerFactor => ({ value: powerFactor, label: t(`run.score.${powerFactor}`) }))}
        value={score.powerFactor}
        onChange={powerFactor => setEditedScore({ ...score, powerFactor })}
      />
      {HIT_TYPE_ORDER.map(hitType => (
        <Stepper
          key={hitType}
          label={t(`run.score.hits.${hitType}`)}
          value={score[hitType]}
          min={0}
          max={LIMITS.shotsPerRun}
          onChange={count => setEditedScore(setHitCount(score, hitType, count))}
        />
      ))}
      {run.score && (
        <DeleteButton
          label={t('run.score.remove')}
          title={t('run.score.removeTitle')}
          onConfirm={() => saveScore(null)}
        />
      )}
      {discardDialog}
    </Screen>
  )
}

function createStyles ({ colors, unit }) {
  return {
    result: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      borderTopWidth: 1,
      borderColor: colors.divider,
      paddingTop: unit / 2
    },
    resultLabel: { flexGrow: 1 }
  }
}
