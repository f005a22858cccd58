const hasNoSounds = ({ result, ignoredSounds }) => result.kind === 'noShots' && ignoredSounds.length === 0
const hasOnlyFirstShot = ({ result }) => result.kind === 'short' && result.shotCount === 1

/**
 * Returns the set-up change indicated by most of the annotated `runs` of `session`, or null: 'calibrate' if a
 * calibrated Timer detected no sound, or 'parOnly' if a dry multi-shot drill had one click, as with a striker-fired
 * pistol.
 */
export function getSetupAdvice ({ mode, setup }, runs, hasProfile) {
  const endedRuns = runs.filter(run => run.result.kind !== 'aborted')
  const isMajority = predicate =>
    endedRuns.filter(run => !run.needsShotConfirmation && predicate(run)).length > endedRuns.length / 2
  if (setup.isParOnly) return null
  if (hasProfile && isMajority(hasNoSounds)) return 'calibrate'
  const isDryMultiShot = mode === 'dry' && setup.shotMode === 'multi'
  return isDryMultiShot && isMajority(hasOnlyFirstShot) ? 'parOnly' : null
}
