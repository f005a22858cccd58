import { runSchema } from '@beepmark/protocol'

import { createRunFields } from '../../src/domain/runFields.js'
import { applyShots, getDrillIntervalType } from '../../src/domain/shots.js'
import { DRILL_TIME_FACTORS } from './trainingPlan.js'

const INTERVALS_MS = { draw: 1190, split: 210, transition: 320, reload: 1560, makeUp: 380 }
const PAR_MADE_PROBABILITY = 0.75

function generateShots (random, { session, intervalTypes, timeFactor }) {
  const { firstShot = 1, interval = 1 } = DRILL_TIME_FACTORS[session.drillType] ?? {}
  let timeMs = 0
  return intervalTypes.map((type, index) => {
    const typicalMs = INTERVALS_MS[type] * (index === 0 ? firstShot : interval)
    timeMs += Math.round(typicalMs * timeFactor * random.getFactor(index === 0 ? 0.06 : 0.09))
    return {
      id: random.createId(),
      timeMs,
      peakDb: (session.mode === 'live' ? 0 : -28) - random.getInteger(1, 60) / 10
    }
  })
}

function generateScore (random, { setup, course }, powerFactor) {
  const score = { powerFactor, alpha: 0, charlie: 0, delta: 0, miss: 0, steel: course?.steelCount ?? 0 }
  const cumulativeProbabilities = Object.entries({ alpha: 0.79, charlie: 0.96, delta: 0.99, miss: 1 })
  for (let index = score.steel; index < setup.expectedShotCount; index++) {
    const fraction = random.getFraction()
    score[cumulativeProbabilities.find(([, probability]) => fraction < probability)[0]]++
  }
  return score
}

/** A valid run record of one `string` (see getNextString) of `session`. It is scored if `powerFactor` is given. */
export function generateRun (random, { session, string, beepTimeMs, timeFactor, makeUpProbability, powerFactor }) {
  const beepAt = new Date(beepTimeMs).toISOString()
  const fields = {
    ...createRunFields(session, string),
    id: random.createId(),
    sensitivity: session.mode === 'live' ? 5 : 10,
    startDelayMs: random.getInteger(1500, 3000),
    beepAt,
    score: powerFactor ? generateScore(random, session, powerFactor) : null,
    updatedAt: beepAt
  }
  if (fields.isParOnly) {
    const reportedParResult = random.getBoolean(PAR_MADE_PROBABILITY) ? 'made' : 'missed'
    return runSchema.parse(applyShots({ ...fields, reportedParResult }, []))
  }

  const intervalTypes = Array.from({ length: fields.expectedShotCount }, (_, index) =>
    getDrillIntervalType(fields, index))
  const hasMakeUpShot = makeUpProbability > 0 && random.getBoolean(makeUpProbability)
  if (hasMakeUpShot) intervalTypes.push('makeUp')
  const shots = generateShots(random, { session, intervalTypes, timeFactor })
  const shotLabels = hasMakeUpShot ? { [shots.at(-1).id]: 'makeUp' } : {}
  return runSchema.parse(applyShots({ ...fields, shotLabels }, shots))
}
