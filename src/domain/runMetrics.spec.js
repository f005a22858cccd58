import { buildRun } from '../../test/fakes/recordBuilders.js'
import { BUILT_IN_DRILLS, findDrillByName, getDrillStructure } from './drills.js'
import { getRunMetrics } from './runMetrics.js'
import { getIntervalType } from './shots.js'

const TIMES_MS = [1500, 1700, 2000, 2200, 2500, 2700, 4200, 4400, 4700, 4900, 5200, 5400]

function measureElPresidente (timesMs) {
  return getRunMetrics(
    buildRun({ timesMs, parMs: null, ...getDrillStructure(findDrillByName(BUILT_IN_DRILLS, ' el presidente ')) })
  )
}

describe('the metrics of an El Presidente', () => {
  it('separate the reload and the transitions from the splits on one target, and keep the sum of all splits', () => {
    expect(measureElPresidente(TIMES_MS)).toMatchObject({
      reloadCount: 1,
      reloadSumMs: 1500,
      transitionCount: 4,
      transitionSumMs: 1200,
      sameTargetCount: 6,
      sameTargetSumMs: 1200,
      splitCount: 11,
      splitSumMs: 3900,
      bestSplitMs: 200,
      validTotalMs: 5400
    })
  })

  it('have no total and no reload when a shot is missing, because shot 7 is then not the reload', () => {
    expect(measureElPresidente(TIMES_MS.slice(1))).toMatchObject({
      validTotalMs: null,
      reloadCount: 0,
      transitionCount: 0,
      splitCount: 10
    })
  })

  it('keep the total of a run with a make-up shot', () => {
    expect(measureElPresidente([...TIMES_MS, 5900])).toMatchObject({ validTotalMs: 5900, reloadCount: 0 })
  })
})

it('labels no interval as the reload when the shot count is not the expected one', () => {
  const run = buildRun({ timesMs: [1000, 2600, 2800], reloadShots: [3], transitionShots: [] })
  expect([3, 4].map(expectedShotCount => getIntervalType({ ...run, expectedShotCount }, 2))).toEqual([
    'reload',
    'split'
  ])
})
