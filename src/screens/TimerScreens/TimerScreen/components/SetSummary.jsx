import { sum } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isUnconfirmed } from '../../../../domain/shots.js'
import { useLastUnconfirmedRunIdQuery } from '../../../../store/calibrations/index.js'
import { useRunQuery } from '../../../../store/runs/index.js'
import { selectTimerPhase } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { summarizeSeries } from '../../../../timer/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Card, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { describeStep } from '../../../components/describeSetup.js'
import { ShotQuestion } from '../../../components/ShotQuestion.jsx'
import { describeIgnoredSounds } from '../timerText.js'
import { ParOnlySummary } from './ParOnlySummary.jsx'
import { PersonalBest } from './PersonalBest.jsx'
import { SetupAdvice } from './SetupAdvice.jsx'
import { Stack } from './Stack.jsx'
import { ContextLine, PhaseTitle } from './StatusLine.jsx'

const METRICS = ['firstShot', 'total']

function TimedSummary ({ sessionId, runs, summary }) {
  const { t } = useTranslation()
  const { finishedCount, parRunCount, parMadeCount, shortCount } = summary
  const metrics = METRICS.filter(metric => summary[metric])
  const unconfirmedRuns = runs.filter(isUnconfirmed)
  const unconfirmedCount = unconfirmedRuns.length
  // An unconfirmed run without shots has ignored sounds, so noShotsCount excludes it.
  const noShotsCount = summary.noShotsCount - unconfirmedRuns.filter(run => run.result.kind === 'noShots').length
  const color = unconfirmedCount > 0 ? 'secondary' : 'highlight'
  return (
    <>
      {parRunCount > 0 && (
        <Text variant="title" color={color} align="center">
          {t('timer.summary.parMade', { count: parMadeCount, total: parRunCount })}
        </Text>
      )}
      <Text color="secondary" align="center">
        {joinDetails([
          t('timer.summary.repetitionCount', { count: finishedCount }),
          shortCount > 0 && t('timer.summary.short', { count: shortCount }),
          noShotsCount > 0 && t('timer.summary.noShots', { count: noShotsCount }),
          unconfirmedCount > 0
            ? t('timer.summary.unconfirmed', { count: unconfirmedCount })
            : describeIgnoredSounds(sum(runs, run => run.ignoredSounds.length), t)
        ])}
      </Text>
      {metrics.map(metric => (
        <TileGrid key={metric}>
          <Tile isCompact label={t(`timer.summary.best.${metric}`)} color="highlight" {...summary[metric].best} />
          <Tile isCompact label={t(`timer.summary.average.${metric}`)} {...summary[metric].average} />
        </TileGrid>
      ))}
      {metrics.map(metric => (
        <PersonalBest key={metric} sessionId={sessionId} runId={summary[metric].bestRunId} metric={metric} />
      ))}
    </>
  )
}

/** A routine continues without confirmation, so each summary also prompts for the runs of earlier steps. */
function RoutineShotQuestion ({ sessionId, onOpen }) {
  const { currentData: runId = null } = useLastUnconfirmedRunIdQuery(sessionId)
  const { currentData: run } = useRunQuery(runId)
  return run ? <ShotQuestion key={run.id} run={run} onOpen={onOpen} /> : null
}

function Heading ({ children }) {
  return <Text variant="display" align="center" role="heading" aria-level={2} numberOfLines={2}>{children}</Text>
}

/** The card separates the next drill from the results of the finished one. */
function NextStepCard ({ step }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Card style={styles.nextStep}>
      <PhaseTitle variant="title" />
      <Heading>{step.drillType}</Heading>
      <Text variant="title" align="center">{describeStep(step, t)}</Text>
    </Card>
  )
}

function getTitle (set, count, total, t) {
  if (set.isRoutineEnd) return t('timer.summary.routineDone')
  return count < total ? t('timer.summary.stopped', { count, total }) : t('timer.summary.setDone')
}

/** Summarizes an ended set. During a routine's break, its title is the countdown and the next drill. */
export function SetSummary ({ session, runs: sessionRuns, routineProgress, set, onPause }) {
  const { t } = useTranslation()
  const nextStep = useSelector(selectTimerPhase) === 'break' ? routineProgress?.nextStep : null
  const runs = sessionRuns.filter(run => set.runIds.includes(run.id))
  const summary = summarizeSeries(runs)
  const parOnlyRuns = runs.filter(run => run.result.kind === 'parOnly')
  const title = getTitle(set, summary.finishedCount, session.setup.repetitionCount, t)
  const unconfirmedRun = runs.findLast(isUnconfirmed)

  return (
    <Stack>
      <ContextLine session={session} routineProgress={routineProgress} />
      {nextStep ? <NextStepCard step={nextStep} /> : <Heading>{title}</Heading>}
      {routineProgress || set.isRoutineEnd
        ? <RoutineShotQuestion sessionId={session.id} onOpen={onPause} />
        : unconfirmedRun && <ShotQuestion key={unconfirmedRun.id} run={unconfirmedRun} />}
      <SetupAdvice session={session} runs={runs} onOpen={onPause} />
      {parOnlyRuns.length > 0 && !nextStep && (
        <TileGrid>
          <Tile isCompact label={t('timer.par')} color="highlight" timeMs={parOnlyRuns.at(-1).parMs} />
          <Tile isCompact label={t('timer.summary.repetitions')} value={summary.finishedCount} />
        </TileGrid>
      )}
      {parOnlyRuns.length > 0
        ? <ParOnlySummary sessionId={session.id} runs={parOnlyRuns} />
        : <TimedSummary sessionId={session.id} runs={runs} summary={summary} />}
    </Stack>
  )
}

function createStyles ({ unit }) {
  return { nextStep: { gap: 0, paddingVertical: unit / 2 } }
}
