import { randomUUID } from 'node:crypto'

import { applyShots } from '../../src/domain/shots.js'

const DEFAULT_TIMESTAMP = '2027-01-07T10:00:00.000Z'

export function buildFirearm (fields) {
  return { id: randomUUID(), name: 'Test Pistol', caliber: '9mm', division: 'Production', ...fields }
}

export function buildRoutine (fields) {
  const steps = [{ id: randomUUID(), drillType: 'Draw' }]
  return { id: randomUUID(), name: 'Test Routine', mode: 'dry', steps, ...fields }
}

export function buildSession (fields) {
  return { id: randomUUID(), drillType: 'Bill Drill', mode: 'live', date: DEFAULT_TIMESTAMP, ...fields }
}

/** A run whose shots, splits, times and status derive from `timesMs`. */
export function buildRun ({ timesMs = [1200, 1450, 1700], ...fields }) {
  const run = {
    id: randomUUID(),
    shotMode: 'multi',
    sensitivity: 5,
    startDelayMs: 2000,
    beepAt: DEFAULT_TIMESTAMP,
    ...fields
  }
  return applyShots(run, timesMs.map(timeMs => ({ id: randomUUID(), timeMs, peakDb: -3 })))
}
