import assert from 'node:assert/strict'
import { after, before, describe, it } from 'node:test'

import { runHistory } from './simulation/runHistory.js'
import { startSimulationServer } from './simulation/simulationServer.js'

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1)
const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORY_COUNT ?? 12)

describe('three devices under random edits and faults', () => {
  let server

  before(async () => {
    server = await startSimulationServer()
  })
  after(() => server.close())

  for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORY_COUNT; seed++) {
    it(`converge without data loss for seed ${seed}`, async context => {
      const { writeCount, requestCount } = await runHistory(server, seed)
      context.diagnostic(`${writeCount} writes, ${requestCount} requests`)
    })
  }

  it('produce a deterministic history for each seed', async () => {
    assert.deepEqual(await runHistory(server, FIRST_SEED), await runHistory(server, FIRST_SEED))
  })
})
