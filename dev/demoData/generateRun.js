import { runSchema } from '@beepmark/protocol'

import { applyShots, getDrillIntervalType } from '../../src/domain/shots.js'
import { DRILL_TIME_FACTORS } from './trainingPlan.js'

const INTERVALS_MS = { draw: 1190, split: 210, transition: 320, reload: 1560 }

function generateShots (random, session, timeFactor) {
  const { firstShot = 1, interval = 1 } = DRILL_TIME_FACTORS[session.drillType] ?? {}
  let timeMs = 0
  return Array.from({ length: session.setup.expectedShotCount }, (_, index) => {
    const typicalMs = INTERVALS_MS[getDrillIntervalType(session.setup, index)] * (index === 0 ? firstShot : interval)
    timeMs += Math.round(typicalMs * timeFactor * random.getFactor(index === 0 ? 0.06 : 0.09))
    return {
      id: random.createId(),
      timeMs,
      peakDb: (session.mode === 'live' ? 0 : -28) - random.getInteger(1, 60) / 10
    }
  })
}

function generateScore (random, shotCount, powerFactor) {
  const score = { powerFactor, alpha: 0, charlie: 0, delta: 0, miss: 0 }
  const cumulativeProbabilities = Object.entries({ alpha: 0.79, charlie: 0.96, delta: 0.99, miss: 1 })
  for (let index = 0; index < shotCount; index++) {
    const fraction = random.getFraction()
    score[cumulativeProbabilities.find(([, probability]) => fraction < probability)[0]]++
  }
  return score
}

/** A valid run record of the session's drill. It is scored if `powerFactor` is given. */
export function generateRun (random, { session, beepTimeMs, timeFactor, powerFactor }) {
  const { shotMode, expectedShotCount, reloadShots, transitionShots, parMs, isParOnly } = session.setup
  const beepAt = new Date(beepTimeMs).toISOString()
  const fields = {
    id: random.createId(),
    sessionId: session.id,
    shotMode,
    sensitivity: session.mode === 'live' ? 5 : 10,
    startDelayMs: random.getInteger(1500, 3000),
    beepAt,
    expectedShotCount,
    reloadShots,
    transitionShots,
    parMs,
    score: powerFactor ? generateScore(random, expectedShotCount, powerFactor) : null,
    updatedAt: beepAt
  }
  return runSchema.parse(applyShots(fields, isParOnly ? [] : generateShots(random, session, timeFactor)))
}
