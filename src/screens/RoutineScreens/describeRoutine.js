import { estimateRoutineMinutes, getRoutineRoundCount } from '../../domain/routines.js'

/** 'Live · 50 min · 150 rounds'. */
export function describeRoutine (routine, t) {
  const roundCount = getRoutineRoundCount(routine)
  const isRoundCountExact = routine.steps.every(step => step.setup.expectedShotCount !== null)
  return [
    t(`common.mode.${routine.mode}`),
    t('routines.minutes', { count: estimateRoutineMinutes(routine) }),
    roundCount > 0
      ? t(isRoundCountExact ? 'routines.roundCount' : 'routines.minRoundCount', { count: roundCount })
      : t('routines.drillCount', { count: routine.steps.length })
  ].join(' · ')
}

export const listDrillNames = ({ steps }) => steps.map(step => step.drillType).join(', ')
