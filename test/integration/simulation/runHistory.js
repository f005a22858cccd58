import { randomUUID } from 'node:crypto'

import { createRandomSource } from '../../../dev/demoData/randomSource.js'
import { selectIsRunActive, timerSlice } from '../../../src/store/timer/index.js'
import { createFakeClock, flushPromises } from '../../fakes/index.js'
import { createTestDevice } from '../../sync/index.js'
import {
  assertConverged,
  assertDeletesKept,
  assertEditsKept,
  assertNothingLost,
  assertPhotosVisible,
  assertRunsConsistent,
  readServerLog
} from './invariants.js'
import { createSimulatedNetwork } from './network.js'
import { createSimulatedUser } from './simulatedUser.js'

const DEVICE_COUNT = 3
const STEP_COUNT = 160
const INITIAL_ACTIONS = ['addFirearm', 'addDrill', 'addSession', 'addRun', 'addFirearm', 'importSheet']
const CLOCK_SKEWS_MS = [0, 45_000, -45_000, 3600_000, -3600_000, 400 * 86_400_000, -400 * 86_400_000]
const FAULT_WEIGHTS = { none: 44, loss: 3, captivePortal: 1, expiredToken: 2 }

const STEPS = {
  editLog: ({ user }, device) => user.performAction(device),

  async advanceNetwork ({ network, random }) {
    for (let count = random.getInteger(1, 8); count > 0 && network.getExchanges().length > 0; count--) {
      await network.advanceExchange(random.pickItem(network.getExchanges()), random.pickKey(FAULT_WEIGHTS))
    }
  },

  advanceTime: ({ clock, random }) => clock.advanceTime(random.pickItem([2000, 2000, 5000, 16_000, 61_000])),

  tapSyncNow: (history, device) => void device.syncNow(),

  changeConnectivity: ({ random }, device) => device.platform.connectivity.setOnline(random.getBoolean(0.6)),

  toggleTimedRun ({ random }, device) {
    const isStarting = !selectIsRunActive(device.store.getState()) && random.getBoolean(0.4)
    device.dispatch(
      isStarting
        ? timerSlice.actions.enterStandby({ repetitionIndex: 0, parMs: null })
        : timerSlice.actions.enterIdle()
    )
  },

  /** Kills the app between two of its next writes or requests, and launches it again. */
  async restartApp (history, device) {
    device.appProcess.killAfterSteps(history.random.getInteger(0, 4))
    await STEPS.advanceNetwork(history)
    await device.restartApp()
  },

  stepClock ({ random }, device) {
    device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)
  },

  async backUpOrRestoreServer (history, device) {
    const { restoreBackup, server } = history
    history.restoreBackup = restoreBackup ? null : await server.backUpRecords(device.getDatabase().userId)
    await restoreBackup?.()
  }
}

async function createHistory (server, seed) {
  const random = createRandomSource(seed)
  const { clock, timers } = createFakeClock()
  const network = createSimulatedNetwork(server, clock)
  const email = `${randomUUID()}@example.com`
  const devices = []
  await server.setTime(clock.getTime())
  while (devices.length < DEVICE_COUNT) {
    devices.push(
      await createTestDevice(
        { ...server, fetch: network.fetch, clock, timers },
        { email, hasTriggers: true, createId: random.createId }
      )
    )
  }
  return { server, random, clock, network, email, devices, user: createSimulatedUser(random), restoreBackup: null }
}

/** Clears all faults and syncs through the automatic triggers only, without syncNow. */
async function runUntilIdle ({ clock, network, devices }) {
  await network.drainExchanges()
  for (const device of devices) {
    device.dispatch(timerSlice.actions.enterIdle())
    device.platform.connectivity.setOnline(false)
    device.platform.connectivity.setOnline(true)
  }
  for (let minute = 0, idleMinuteCount = 0; minute < 30 && idleMinuteCount < 2; minute++) {
    await network.drainExchanges()
    const summaries = await Promise.all(devices.map(device => device.getSyncSummary()))
    idleMinuteCount = summaries.every(summary => summary.pendingCount === 0) ? idleMinuteCount + 1 : 0
    // Steps shorter than the request timeout.
    for (let second = 0; second < 60 && idleMinuteCount < 2; second += 10) {
      await clock.advanceTime(10_000).then(network.drainExchanges)
    }
  }
}

/**
 * Plays the random history of `seed` on three devices and asserts the invariants. Even seeds have correct clocks, which
 * makes the winner of each conflict known; odd seeds have clock skew. A quarter of each restore the server from a
 * backup.
 */
export async function runHistory (server, seed) {
  const history = await createHistory(server, seed)
  const { random, clock, network, devices, user } = history
  const hasClockSkew = seed % 2 === 1
  const hasRestores = seed % 8 >= 6
  const stepWeights = {
    editLog: 30,
    advanceNetwork: 36,
    advanceTime: 8,
    tapSyncNow: 6,
    changeConnectivity: 7,
    toggleTimedRun: 3,
    restartApp: 5,
    stepClock: hasClockSkew ? 4 : 0,
    backUpOrRestoreServer: hasRestores ? 2 : 0
  }

  try {
    for (const actionName of INITIAL_ACTIONS) await user.performAction(devices[0], actionName)
    // The last device imports the same sheet before its first pull.
    devices.at(-1).platform.connectivity.setOnline(false)
    await devices.at(-1).restartApp()
    await user.performAction(devices.at(-1), 'importSheet')
    for (const device of devices) await network.completeOperation(device.syncNow())

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await clock.advanceTime(50)
      await STEPS[random.pickKey(stepWeights)](history, random.pickItem(devices))
      await flushPromises()
    }
    await runUntilIdle(history)

    const serverLog = await readServerLog(await server.createClient(history.email))
    assertNothingLost(serverLog, user.journal)
    assertRunsConsistent(serverLog)
    // After a restore no device knows which fields the server has lost, so the newer copy of a record wins.
    if (!hasRestores) assertEditsKept(serverLog, user.journal, !hasClockSkew)
    if (!hasClockSkew) assertDeletesKept(serverLog, user.journal)
    for (const device of devices) {
      await assertConverged(device, serverLog)
      await assertPhotosVisible(device, user, network)
    }
    const writeCount = user.journal.length
    // A photo's remoteKey contains the user id, which the server draws at random.
    const photoIds = serverLog.photo.map(photo => photo.id)
    return { writeCount, requestCount: network.getRequestCount(), log: { ...serverLog, photo: photoIds } }
  } finally {
    for (const { appProcess, platform } of devices) {
      appProcess.killProcess()
      platform.sqlite.databases.forEach(database => database.close())
    }
  }
}
