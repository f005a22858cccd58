import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatHitFactor } from '../../../../domain/scoring.js'
import { useStyles } from '../../../../styles/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Card, HeroTime, Icon, Text, Tile, TileGrid, Touchable } from '../../../../ui/index.js'
import { describeIgnoredSounds, joinPhrases } from '../timerText.js'
import { RunFeedback } from './RunFeedback.jsx'
import { Stack } from './Stack.jsx'

/** The time of the last shot of `run`, in the color of its par result. */
export function RunTime ({ run: { isStartEstimated, result: { par, totalMs, firstShotMs } } }) {
  const { t } = useTranslation()
  const timeMs = totalMs ?? firstShotMs
  const parColor = par?.isMade ? 'success' : 'danger'
  return (
    <HeroTime
      label={t('timer.time')}
      timeMs={timeMs ?? 0}
      color={par ? parColor : 'text'}
      isEstimated={isStartEstimated && timeMs !== null}
    />
  )
}

function describeScore (score, t) {
  const { hitFactor = null, percentage = null } = score ?? {}
  return joinPhrases([
    hitFactor !== null && t('common.run.hitFactor', { hitFactor: formatHitFactor(hitFactor) }),
    percentage !== null && t('run.score.percentage', { percentage: percentage.toFixed(2) })
  ])
}

/** The figures of an ended run, below `children`. Once `isSaved`, it opens Run Detail. */
export function RunResult ({ run, isSaved, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { firstShotMs, totalMs, shotCount, intervals, attempt, score } = run.result
  const splitsMs = intervals.slice(1).map(interval => interval.durationMs)
  const hasAttemptTotal = attempt.stringCount > 1 && attempt.isLastString && attempt.totalMs !== null
  const detailText = joinPhrases([
    hasAttemptTotal && t('timer.attemptTotal', { seconds: formatSeconds(attempt.totalMs) }),
    describeIgnoredSounds(run.ignoredSounds.length, t)
  ])
  const scoreText = describeScore(score, t)
  const isShotCountKnown = shotCount > 0 || run.status !== 'complete'
  const typedTimeKey = totalMs === null ? 'run.firstShot' : 'run.total'

  return (
    <Touchable
      disabled={!isSaved}
      style={styles.root}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <Stack>
        {children}
        <RunTime run={run} />
        <RunFeedback isEnded run={run} />
        {firstShotMs !== null && totalMs > firstShotMs && (
          <TileGrid>
            <Tile isCompact label={t('run.firstShot')} timeMs={firstShotMs} isEstimated={run.isStartEstimated} />
            {splitsMs.length > 0 && <Tile isCompact label={t('timer.lastSplit')} timeMs={splitsMs.at(-1)} />}
          </TileGrid>
        )}
        <Card style={styles.card}>
          <View style={styles.lines}>
            <Text color="secondary">
              <Text variant="label">
                {t(isShotCountKnown ? 'common.shotCount' : typedTimeKey, { count: shotCount })}
              </Text>
              {detailText !== '' && ` · ${detailText}`}
            </Text>
            {scoreText !== '' && <Text variant="label" color="highlight">{scoreText}</Text>}
            {splitsMs.length > 1 && (
              <Text color="secondary">{t('timer.splits', { splits: splitsMs.map(formatSeconds).join(' ') })}</Text>
            )}
          </View>
          <Icon name="chevron-right" />
        </Card>
      </Stack>
    </Touchable>
  )
}

function createStyles ({ radius, unit }) {
  return {
    root: { borderRadius: radius },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 0,
      minHeight: unit * 6,
      paddingVertical: unit / 2,
      paddingRight: 0
    },
    lines: { flex: 1 }
  }
}
