import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatHitFactor } from '../../../../domain/scoring.js'
import { isUnconfirmed } from '../../../../domain/shots.js'
import { useIsShortScreen, useStyles } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Card, HeroTime, Icon, Text, Tile, TileGrid, Touchable } from '../../../../ui/index.js'
import { describePercentage } from '../../../RunScreens/resultText.js'
import { describeIgnoredSounds } from '../timerText.js'
import { RunFeedback } from './RunFeedback.jsx'
import { Stack } from './Stack.jsx'

// At 360×640, the card has room for this many lines below the context line, and a line for this many splits or labels.
const MAX_CARD_LINE_COUNT = 3
const SPLITS_PER_LINE = 6

/** The time of the last shot of `run`, in the color of its par result unless it is unconfirmed. */
export function RunTime ({ run }) {
  const { t } = useTranslation()
  const { isStartEstimated, result: { par, totalMs, firstShotMs } } = run
  const timeMs = totalMs ?? firstShotMs
  const parColor = par?.isMade ? 'success' : 'danger'
  const confirmedColor = par ? parColor : 'text'
  return (
    <HeroTime
      label={t('timer.time')}
      timeMs={timeMs ?? 0}
      color={isUnconfirmed(run) ? 'secondary' : confirmedColor}
      isEstimated={isStartEstimated && timeMs !== null}
    />
  )
}

function describeScore (score, t) {
  const { hitFactor = null, percentage = null } = score ?? {}
  return joinDetails([
    hitFactor !== null && t('common.run.hitFactor', { hitFactor: formatHitFactor(hitFactor) }),
    describePercentage({ percentage }, t)
  ])
}

/**
 * The result of an ended run, below `children`. Once `isSaved`, it opens Run Detail. On a short screen, a long string's
 * splits replace `children`, and an unconfirmed run's prompt replaces the tiles.
 */
export function RunResult ({ run, isSaved, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { firstShotMs, totalMs, shotCount, intervals, attempt, score } = run.result
  const splitsMs = intervals.slice(1).map(interval => interval.durationMs)
  const hasAttemptTotal = attempt.stringCount > 1 && attempt.isLastString && attempt.totalMs !== null
  const detailText = joinDetails([
    hasAttemptTotal && t('timer.attemptTotal', { seconds: formatSeconds(attempt.totalMs) }),
    describeIgnoredSounds(run.ignoredSounds.length, t)
  ])
  const scoreText = describeScore(score, t)
  const isShotCountKnown = shotCount > 0 || run.status !== 'complete'
  const typedTimeKey = totalMs === null ? 'run.firstShot' : 'run.total'
  const isShortScreen = useIsShortScreen()
  const cardLineCount = 1 + Number(scoreText !== '') + Math.ceil((splitsMs.length + 1) / SPLITS_PER_LINE)
  const hasTiles = firstShotMs !== null && totalMs > firstShotMs && !(isShortScreen && isUnconfirmed(run))
  const lines = [
    <Text key="shots" color="secondary">
      <Text variant="label">{t(isShotCountKnown ? 'common.shotCount' : typedTimeKey, { count: shotCount })}</Text>
      {detailText !== '' && ` · ${detailText}`}
    </Text>,
    scoreText !== '' && <Text key="score" variant="label" color="highlight">{scoreText}</Text>,
    splitsMs.length > 1 && (
      <Text key="splits" color="secondary">{t('timer.splits', { splits: splitsMs.map(formatSeconds).join(' ') })}</Text>
    )
  ].filter(Boolean)

  return (
    <Touchable
      disabled={!isSaved}
      style={styles.root}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <Stack>
        {!(isShortScreen && cardLineCount > MAX_CARD_LINE_COUNT) && children}
        <RunTime run={run} />
        <RunFeedback isEnded run={run} />
        {hasTiles && (
          <TileGrid>
            <Tile isCompact label={t('run.firstShot')} timeMs={firstShotMs} isEstimated={run.isStartEstimated} />
            {splitsMs.length > 0 && <Tile isCompact label={t('timer.lastSplit')} timeMs={splitsMs.at(-1)} />}
          </TileGrid>
        )}
        <Card style={styles.card}>
          {lines.slice(0, -1)}
          <View style={styles.lastLine}>
            <View style={styles.lastLineText}>{lines.at(-1)}</View>
            <Icon name="chevron-right" />
          </View>
        </Card>
      </Stack>
    </Touchable>
  )
}

function createStyles ({ radius, unit }) {
  return {
    root: { borderRadius: radius },
    card: { justifyContent: 'center', gap: 0, minHeight: unit * 6, paddingVertical: unit / 2, paddingRight: 0 },
    // The icon is taller than a line of text, and must not add to the card's height.
    lastLine: { flexDirection: 'row', alignItems: 'center', marginVertical: -unit / 4 },
    lastLineText: { flex: 1 }
  }
}
