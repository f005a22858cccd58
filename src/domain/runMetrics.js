import { getHitFactor, getParResult } from './scoring.js'
import { getCountedShots, getDrillIntervalType, getShotCountDifference } from './shots.js'

const sumSplits = shots => shots.reduce((sumMs, shot) => sumMs + shot.splitMs, 0)

/**
 * The per-run figures that statistics aggregate; they are stored as columns beside the run.
 * split* covers every interval after the first shot, and sameTarget* those that are neither reload nor transition.
 */
export function getRunMetrics (run) {
  const shots = getCountedShots(run)
  const splitShots = shots.slice(1)
  const shotCountDifference = getShotCountDifference(run)

  // With a missing or extra shot, any interval may be the reload or a transition.
  const hasReliableTypes = shotCountDifference === 0 || run.reloadShots.length + run.transitionShots.length === 0
  const [sameTargetShots, transitionShots, reloadShots] = ['split', 'transition', 'reload'].map(type =>
    hasReliableTypes ? splitShots.filter((shot, index) => getDrillIntervalType(run, index + 1) === type) : []
  )

  return {
    shotCount: shots.length,
    // The total of a run with too few shots is not a time for the drill.
    validTotalMs: shotCountDifference < 0 ? null : run.totalMs,
    splitCount: splitShots.length,
    splitSumMs: sumSplits(splitShots),
    bestSplitMs: splitShots.length > 0 ? Math.min(...splitShots.map(shot => shot.splitMs)) : null,
    sameTargetCount: sameTargetShots.length,
    sameTargetSumMs: sumSplits(sameTargetShots),
    transitionCount: transitionShots.length,
    transitionSumMs: sumSplits(transitionShots),
    reloadCount: reloadShots.length,
    reloadSumMs: sumSplits(reloadShots),
    hitFactor: getHitFactor(run),
    isParMade: getParResult(run)?.isMade ?? null
  }
}
