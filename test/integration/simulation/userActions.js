import { DISTANCE_UNITS, HIT_TYPES, MODES, POWER_FACTORS, RUN_SOURCES } from '@beepmark/protocol'

import { deleteDrill, saveDrill } from '../../../src/store/drills/index.js'
import { deleteFirearm, saveFirearm } from '../../../src/store/firearms/index.js'
import { deletePhoto } from '../../../src/store/photos/index.js'
import {
  addShot,
  deleteRun,
  restoreRun,
  saveManualRun,
  saveRun,
  setRunScore,
  setShotRemoved,
  setShotTime
} from '../../../src/store/runs/index.js'
import { deleteSession, startSession, updateSession } from '../../../src/store/sessions/index.js'
import { downloadPhoto } from '../../../src/store/sync/index.js'

const createText = random =>
  `${random.pickItem(['Bill', 'Élan', '的', '🎯', 'O\'Neil "\\"'])} ${random.getInteger(0, 99_999)}`
const createShot = random => ({
  id: random.createId(),
  timeMs: random.getInteger(400, 9000),
  peakDb: random.getInteger(-400, -1) / 10
})
const getDeviceDate = device => new Date(device.platform.clock.getTime()).toISOString()

function createDrillStructure (random) {
  return {
    expectedShotCount: random.pickItem([null, 6, 12]),
    reloadShots: random.pickItem([[], [7]]),
    transitionShots: random.pickItem([[], [3, 5]]),
    parMs: random.pickItem([null, random.getInteger(400, 9000)])
  }
}

function createDrillSetup (random) {
  return {
    ...createDrillStructure(random),
    distance: random.pickItem([null, 7, 25]),
    distanceUnit: random.pickItem(DISTANCE_UNITS),
    repetitionCount: random.getInteger(1, 20)
  }
}

async function createSessionFields ({ random, pickParent }) {
  return {
    firearmId: random.getBoolean(0.8) ? (await pickParent('firearm'))?.id ?? null : null,
    drillType: createText(random),
    mode: random.pickItem(MODES),
    notes: createText(random),
    setup: { ...createDrillSetup(random), parStepMs: random.getInteger(-50, 50), isParOnly: random.getBoolean() }
  }
}

/** A rejection handler for an edit that the app refuses with `code`. */
const ignoreErrorCode = code => error => {
  if (error.code !== code) throw error
}

/**
 * Makes an action that applies `changeRecord(context, record)` to a random record of `entity`, if the device has one.
 */
const createRecordAction = (entity, changeRecord) => async context => {
  const record = await context.pickRecord(entity)
  if (record) await changeRecord(context, record)
}

// By name: the relative frequency of an action, and the function that performs it through the app's own thunks.
export const USER_ACTIONS = {
  addFirearm: [
    2,
    ({ device, random }) =>
      device.dispatch(saveFirearm({ name: createText(random), caliber: '9mm', division: 'Open' }))
  ],

  editFirearm: [1, createRecordAction('firearm', ({ device, random }, { id }) =>
    device.dispatch(saveFirearm({ id, name: createText(random), archived: random.getBoolean() })))],

  deleteFirearm: [
    3,
    createRecordAction('firearm', ({ device }, { id }) =>
      device.dispatch(deleteFirearm(id)).catch(ignoreErrorCode('firearm_in_use'))
    )
  ],

  addDrill: [
    1,
    ({ device, random }) => device.dispatch(saveDrill({ name: createText(random), ...createDrillSetup(random) }))
  ],

  editDrill: [1, createRecordAction('drill', ({ device, random }, { id }) =>
    device.dispatch(saveDrill({ id, description: createText(random), ...createDrillSetup(random) })))],

  deleteDrill: [1, createRecordAction('drill', ({ device }, { id }) => device.dispatch(deleteDrill(id)))],

  addSession: [
    3,
    async context =>
      context.device.dispatch(
        startSession({ ...(await createSessionFields(context)), date: getDeviceDate(context.device) })
      )
  ],

  editSession: [4, createRecordAction('session', async (context, { id }) =>
    context.device.dispatch(updateSession(id, await createSessionFields(context))))],

  deleteSession: [3, createRecordAction('session', ({ device }, { id }) => device.dispatch(deleteSession(id)))],

  addRun: [8, async ({ device, random, pickParent }) => {
    const session = await pickParent('session')
    if (!session) return
    const source = random.pickItem(RUN_SOURCES)
    const shots = Array.from({ length: random.getInteger(0, 4) }, () => createShot(random))
    const fields = {
      sessionId: session.id,
      shotMode: 'multi',
      beepAt: getDeviceDate(device),
      source,
      shots,
      ...createDrillStructure(random)
    }
    const envelope = { binMs: 10, levels: new Uint8Array(4), candidates: [] }
    await device.dispatch(
      source === 'timer'
        ? saveRun({ ...fields, isStartEstimated: random.getBoolean() }, { envelope, session })
        : saveRun(fields)
    )
  }],

  typeRun: [2, async ({ device, random, pickParent }) => {
    const session = await pickParent('session')
    const totalMs = random.getInteger(1000, 9000)
    const times = random.pickItem([{ shotTimesMs: [900, totalMs] }, { firstShotMs: null, totalMs }])
    if (session) await device.dispatch(saveManualRun({ session, times }))
  }],

  correctRun: [4, createRecordAction('run', ({ device, random }, run) => {
    const shot = random.pickItem(run.shots)
    const shotCorrections = shot
      ? [setShotRemoved(run.id, shot.id, !shot.removed), setShotTime(run.id, shot.id, createShot(random).timeMs)]
      : []
    return device
      .dispatch(random.pickItem([addShot(run.id, createShot(random)), ...shotCorrections]))
      .catch(ignoreErrorCode('duplicate_shot_time'))
  })],

  scoreRun: [2, createRecordAction('run', ({ device, random }, { id }) => {
    const hitCounts = Object.fromEntries(HIT_TYPES.map(hitType => [hitType, random.getInteger(0, 6)]))
    return device.dispatch(
      setRunScore(id, random.pickItem([null, { powerFactor: random.pickItem(POWER_FACTORS), ...hitCounts }]))
    )
  })],

  deleteRun: [2, createRecordAction('run', async ({ device, screenState }, { id }) => {
    screenState.deletedRun = await device.dispatch(deleteRun(id))
  })],

  undoRunDeletion: [2, async ({ device, screenState }) => {
    if (screenState.deletedRun) await device.dispatch(restoreRun(screenState.deletedRun))
    screenState.deletedRun = null
  }],

  addPhoto: [3, async ({ device, random, pickParent, photoBytesById }) => {
    const session = await pickParent('session')
    const bytes = Buffer.from(`\xFF\xD8\xFF${random.createId()}`, 'latin1')
    if (session) photoBytesById.set((await device.addPhoto(session.id, bytes)).id, bytes)
  }],

  // The download continues among the later steps, and may fail like any request.
  viewPhoto: [
    2,
    createRecordAction('photo', ({ device }, { id }) => void device.dispatch(downloadPhoto(id)).catch(() => {}))
  ],

  deletePhoto: [1, createRecordAction('photo', ({ device }, { id }) => device.dispatch(deletePhoto(id)))]
}
