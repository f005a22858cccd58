import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { getRunResult } from '../../../../domain/runResult.js'
import { applyShots, isUnconfirmed } from '../../../../domain/shots.js'
import { usePlatform } from '../../../../platformContext.js'
import { selectTimer } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { HeroTime, RunningHeroTime, Tile, TileGrid } from '../../../../ui/index.js'
import { describeSetup } from '../../../components/describeSetup.js'
import { ShotQuestion } from '../../../components/ShotQuestion.jsx'
import { describeString } from '../timerText.js'
import { RepetitionProgress } from './RepetitionProgress.jsx'
import { RunFeedback } from './RunFeedback.jsx'
import { RunResult, RunTime } from './RunResult.jsx'
import { SetupAdvice } from './SetupAdvice.jsx'
import { Stack } from './Stack.jsx'
import { ContextLine, PhaseTitle } from './StatusLine.jsx'

function createActiveRun (fields, shots, checkpoint) {
  const run = applyShots({ ...fields, needsShotConfirmation: checkpoint?.fields.needsShotConfirmation }, shots)
  return { ...run, result: getRunResult(run) }
}

/** The run in progress, the last repetition of a set, or else the session's last run. */
export function RunDisplay ({ session, runs, savedRunCount, routineProgress, set }) {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  const styles = useStyles(createStyles)
  const { phase, runFields, shots, isResultShown, zeroTimeMs, checkpoint } = useSelector(selectTimer)
  const lastRun = runs.at(-1)

  if (!set && !runFields && lastRun) {
    const position = describeString(lastRun, t) ?? t('common.run.title', { number: lastRun.number })
    const isSaved = runs.length === savedRunCount
    return (
      <Stack>
        <RunResult run={lastRun} isSaved={isSaved}>
          <ContextLine session={session} routineProgress={routineProgress} position={position} />
        </RunResult>
        {isSaved && isUnconfirmed(lastRun) && <ShotQuestion key={lastRun.id} run={lastRun} />}
        <SetupAdvice session={session} runs={[lastRun]} />
      </Stack>
    )
  }

  const lastRepetition = set?.runIds.includes(lastRun?.id) ? lastRun : null
  const run = runFields ? createActiveRun(runFields, shots, checkpoint) : lastRepetition
  const hasResult = runFields ? shots.length > 0 && (isResultShown || phase === 'finishing') : Boolean(run)
  const intervals = run?.result.intervals ?? []
  const lastSplitMs = intervals.length > 1 ? intervals.at(-1).durationMs : 0
  const detail = runFields && (describeString(runFields, t) ?? describeSetup({ parMs: runFields.parMs }, t))

  return (
    <Stack>
      {(set || !runFields) && <ContextLine session={session} routineProgress={routineProgress} />}
      {(set || runFields) && <View style={styles.phase}><PhaseTitle variant="title" detail={detail} /></View>}
      {hasResult && <RunTime run={run} />}
      {!hasResult && (phase === 'running'
        ? <RunningHeroTime label={t('timer.elapsedTime')} zeroTimeMs={zeroTimeMs} clock={clock} />
        : <HeroTime label={t('timer.time')} timeMs={0} />)}
      <View style={styles.feedback}>{hasResult && <RunFeedback run={run} isEnded={!runFields} />}</View>
      {set && <RepetitionProgress session={session} runs={runs} set={set} />}
      <TileGrid>
        <Tile isCompact label={t('timer.shots')} value={intervals.length} />
        <Tile isCompact label={t('timer.lastSplit')} timeMs={lastSplitMs} color={lastSplitMs ? 'text' : 'secondary'} />
      </TileGrid>
    </Stack>
  )
}

function createStyles ({ iconSize, type }) {
  return {
    // The title takes the height of the line that it replaces, so that the time does not move.
    phase: { marginVertical: (type.body.lineHeight - type.title.lineHeight) / 2 },
    feedback: { minHeight: iconSize }
  }
}
