import { memo, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { usePlatform } from '../../../../platformContext.js'
import { selectTimer } from '../../../../store/timer/index.js'
import { getParResult } from '../../../../domain/scoring.js'
import { applyShots, getCountedShots } from '../../../../domain/shots.js'
import { HeroTime, RunningHeroTime, Tile, TileGrid } from '../../../../ui/index.js'
import { CountProgress } from '../../../components/CountProgress.jsx'
import { RunFeedback } from './RunFeedback.jsx'
import { StatusLine } from './StatusLine.jsx'

function getTimeColor (run) {
  const parResult = run && getParResult(run)
  if (!parResult) return 'text'
  return parResult.isMade ? 'success' : 'danger'
}

const ShotTiles = memo(function ShotTiles ({ shotCount, lastSplitMs }) {
  const { t } = useTranslation()
  return (
    <TileGrid>
      <Tile label={t('timer.shots')} value={shotCount} />
      <Tile label={t('timer.lastSplit')} timeMs={lastSplitMs} />
    </TileGrid>
  )
})

/** The figures of the run in progress, or else of the session's last run. */
export function TimerDisplay ({ session, lastSavedRun }) {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  const { phase, repetitionIndex, parMs, shots, zeroTimeMs, restEndTimeMs, pendingSaves } = useSelector(selectTimer)

  const pendingFields = pendingSaves.filter(save => save.session.id === session.id).at(-1)?.fields
  const lastRun = pendingFields ? applyShots(pendingFields, pendingFields.shots) : lastSavedRun
  const endedRun = phase === 'idle' || phase === 'resting' ? lastRun : undefined
  // The time renders first, and what it means follows.
  const feedbackRun = useDeferredValue(endedRun)
  const run = endedRun ?? applyShots({}, shots)
  const countedShots = getCountedShots(run)
  // A typed or imported run can have a time without shots.
  const isShotCountUnknown = run.status === 'complete' && countedShots.length === 0
  const { repetitionCount } = session.setup

  return (
    <>
      <View>
        <StatusLine session={session} phase={phase} parMs={parMs} restEndTimeMs={restEndTimeMs} />
        {phase === 'running'
          ? <RunningHeroTime label={t('timer.elapsedTime')} zeroTimeMs={zeroTimeMs} clock={clock} />
          : (
              <HeroTime
                label={t('timer.time')}
                timeMs={run.totalMs ?? run.firstShotMs ?? 0}
                color={getTimeColor(endedRun)}
                isEstimated={run.isStartEstimated && countedShots.length > 0}
              />
            )}
        {endedRun && feedbackRun && <RunFeedback run={feedbackRun} isParOnly={session.setup.isParOnly} />}
      </View>
      {phase !== 'idle' && repetitionCount > 1 && (
        <CountProgress label={t('timer.repetition')} count={repetitionIndex + 1} total={repetitionCount} />
      )}
      <ShotTiles
        shotCount={isShotCountUnknown ? undefined : countedShots.length}
        lastSplitMs={countedShots.length > 1 ? countedShots.at(-1).splitMs : null}
      />
    </>
  )
}
