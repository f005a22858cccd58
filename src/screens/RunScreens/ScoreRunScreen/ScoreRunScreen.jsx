import { LIMITS, POWER_FACTORS } from '@beepmark/protocol'
import { sum } from 'd3-array'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getRunResult } from '../../../domain/runResult.js'
import {
  REQUIRED_HIT_TYPES,
  createDefaultScore,
  formatHitFactor,
  getScoredHitCount,
  setHitCount
} from '../../../domain/scoring.js'
import { setRunScore, useDefaultPowerFactorQuery, useRunQuery } from '../../../store/runs/index.js'
import { useStyles } from '../../../styles/index.js'
import { joinDetails } from '../../../tools/text.js'
import { Button, DeleteButton, Screen, SegmentedControl, Stepper, Text } from '../../../ui/index.js'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.jsx'
import { ExclusionNotice } from '../ExclusionNotice.jsx'
import { describePercentage, describeScoring } from '../resultText.js'

// The most frequent first, so that a small screen shows them without scrolling.
const HIT_TYPE_ORDER = ['alpha', 'charlie', 'delta', 'miss', 'steel', 'noShoot', 'procedural']

/** Scores the run `runId`, which in a multi-string course is the last string. */
export function ScoreRunScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const { runId } = route.params
  return (
    <RecordBoundary
      queries={[useRunQuery(runId), useDefaultPowerFactorQuery(runId)]}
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

  const steelCount = run.course?.steelCount ?? 0
  const targets = { hitCount: Math.max(run.result.attempt.requiredShotCount, steelCount), steelCount }
  const shotCount = sum(run.attemptRuns, string => string?.result.shotCount) || targets.hitCount
  const score = editedScore ?? run.score ?? createDefaultScore(defaultPowerFactor, shotCount, targets)
  const result = getRunResult({ ...run, score }, run.attemptRuns.filter(Boolean))

  const scoredCount = getScoredHitCount(score)
  const getUpdatedScore = (hitType, count) => setHitCount(score, hitType, count, targets)
  // Without expectedShotCount, hitCount is only the detected shot count.
  const maxScoredCount = run.expectedShotCount ? Math.max(targets.hitCount, scoredCount) : LIMITS.shotsPerRun
  const isAtMaximum = hitType => REQUIRED_HIT_TYPES.includes(hitType) &&
    getScoredHitCount(getUpdatedScore(hitType, score[hitType] + 1)) > maxScoredCount
  const statusTexts = [
    targets.hitCount > 0 && t('run.score.scored', { scoredCount, hitCount: targets.hitCount }),
    describePercentage(result.score, t)
  ]

  const [saveScore] = useAction(async savedScore => {
    await dispatch(setRunScore(run.id, savedScore))
    leaveScreen(onClose)
  })

  const footer = (
    <>
      <View role="group" aria-label={t('run.hitFactor')} style={styles.result}>
        <View style={styles.resultLabel}>
          <Text variant="label">{t('run.hitFactor')}</Text>
          <Text color="secondary">{t('run.score.points', { count: result.score.points })}</Text>
        </View>
        <Text variant="time" color="highlight">{formatHitFactor(result.score.hitFactor ?? 0)}</Text>
        <Text variant="label" style={styles.status}>{joinDetails(statusTexts)}</Text>
      </View>
      <Button variant="primary" label={t('common.save')} onPress={() => saveScore(score)} />
    </>
  )

  return (
    <Screen title={t('run.score.action')} footer={footer}>
      <ExclusionNotice run={run} />
      {describeScoring(run, result, t).map(line => <Text key={line} color="secondary">{line}</Text>)}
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
          max={isAtMaximum(hitType) ? score[hitType] : LIMITS.shotsPerRun}
          onChange={count => setEditedScore(getUpdatedScore(hitType, count))}
        />
      ))}
      {run.result.score && (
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
    resultLabel: { flexGrow: 1 },
    status: { width: '100%' }
  }
}
