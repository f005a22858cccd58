import { DISTANCE_UNITS, HIT_TYPES, MODES, POWER_FACTORS, RUN_SOURCES, SHOT_LABELS } from '@beepmark/protocol'

import { applyShots } from '../../../src/domain/shots.js'
import { isUneditedImport, runTransaction } from '../../../src/store/db/index.js'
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
  setShotLabel,
  setShotRemoved,
  setShotTime
} from '../../../src/store/runs/index.js'
import { deleteSession, startSession, updateSession } from '../../../src/store/sessions/index.js'
import { downloadPhoto } from '../../../src/store/sync/index.js'
import { buildFirearm, buildRoutine, buildRun, buildSession } from '../../fakes/index.js'

const createText = random =>
  `${random.pickItem(['Bill', 'Élan', '的', '🎯', 'O\'Neil "\\"'])} ${random.getInteger(0, 99_999)}`
const getDeviceDate = device => new Date(device.platform.clock.getTime()).toISOString()

/** A shot whose time is unique in its history, since sync takes two shots at one time to be the same. */
function createShot ({ random, shotTimesMs }) {
  const timeMs = 10 * random.getInteger(40, 9000)
  if (shotTimesMs.has(timeMs)) return createShot({ random, shotTimesMs })
  shotTimesMs.add(timeMs)
  return { id: random.createId(), timeMs, peakDb: random.getInteger(-400, -1) / 10 }
}

function createTypedTimes (context) {
  const shotTimesMs = [createShot(context).timeMs, createShot(context).timeMs].sort((a, b) => a - b)
  return context.random.pickItem([{ shotTimesMs }, { firstShotMs: null, totalMs: shotTimesMs[1] }])
}

const pickEntries = (random, object) => Object.fromEntries(Object.entries(object).filter(() => random.getBoolean(0.3)))

/** The records of a file that any device can import. */
export function createSheet (context) {
  const { createId } = context.random
  const firearm = buildFirearm({ id: createId() })
  const sessions = [0, 1].map(() => buildSession({ id: createId(), firearmId: firearm.id }))
  const runs = [0, 1, 0, 1].map(index => applyShots(
    buildRun({ id: createId(), sessionId: sessions[index].id, source: 'import' }),
    [createShot(context), createShot(context)]
  ))
  return { firearm, sessions, runs }
}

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

function createSessionFields ({ random, pickParent }) {
  return {
    firearmId: random.getBoolean(0.8) ? pickParent('firearm')?.id ?? null : null,
    drillType: createText(random),
    mode: random.pickItem(MODES),
    location: createText(random),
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
  const record = context.pickRecord(entity)
  if (record) await changeRecord(context, record)
}

// By name: the relative frequency of an action, the function that performs it through the app's store, and the
// entities that it writes indirectly.
export const USER_ACTIONS = {
  addFirearm: [
    2,
    ({ device, random }) =>
      device.dispatch(saveFirearm({ name: createText(random), caliber: '9mm', division: 'Open' }))
  ],

  editFirearm: [1, createRecordAction('firearm', ({ device, random }, { id }) =>
    device.dispatch(saveFirearm({
      id,
      ...pickEntries(random, { name: createText(random), division: createText(random), archived: random.getBoolean() })
    })))],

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

  editDrill: [1, createRecordAction('drill', ({ device, random }, drill) =>
    device.dispatch(saveDrill({ ...drill, ...pickEntries(random, createDrillSetup(random)) })))],

  deleteDrill: [1, createRecordAction('drill', ({ device }, { id }) => device.dispatch(deleteDrill(id)))],

  saveRoutine: [1, ({ device, random, pickRecord }) => {
    const routine = pickRecord('routine')
    const fields = { name: createText(random), steps: [{ id: random.createId(), drillType: createText(random) }] }
    const changes = routine ? pickEntries(random, fields) : buildRoutine(fields)
    return device.saveRecord('routine', { ...changes, id: routine?.id })
  }],

  addSession: [3, context =>
    context.device.dispatch(startSession({ ...createSessionFields(context), date: getDeviceDate(context.device) }))],

  editSession: [8, createRecordAction('session', (context, { id }) => {
    const { device, random } = context
    const { setup, ...fields } = createSessionFields(context)
    return device.dispatch(updateSession(id, { ...pickEntries(random, fields), setup: pickEntries(random, setup) }))
  })],

  relabelSession: [3, createRecordAction('session', ({ device, random }, { id }) => {
    const drillType = random.pickItem(['Bill Drill', 'Blake Drill', 'Four Aces', 'El Presidente'])
    return device.dispatch(updateSession(id, { drillType }, { shouldApplyDrill: true }))
  }), ['run']],

  importSheet: [2, ({ device, random, sheet }) => device.dispatch(runTransaction(async transaction => {
    await transaction.importRecords('firearm', [sheet.firearm])
    await transaction.importRecords('session', sheet.sessions)
    const sessionStates = await transaction.findIdStates('session')
    const runs = sheet.runs.slice(0, random.getInteger(2, sheet.runs.length))
    await transaction.importRecords('run', runs.filter(run => sessionStates.get(run.sessionId) === 'stored'))
  })), ['firearm', 'session', 'run']],

  undoImport: [1, ({ device, log }) => device.dispatch(runTransaction(transaction =>
    transaction.deleteRecordsIndirectly('run', log.run.filter(isUneditedImport).map(run => run.id)))), ['run']],

  deleteSession: [3, createRecordAction('session', ({ device }, { id }) => device.dispatch(deleteSession(id)))],

  addRun: [6, async context => {
    const { device, random, pickParent } = context
    const session = pickParent('session')
    if (!session) return
    const source = random.pickItem(RUN_SOURCES)
    const shots = Array.from({ length: random.getInteger(0, 4) }, () => createShot(context))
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

  typeRun: [2, async context => {
    const session = context.pickParent('session')
    if (session) await context.device.dispatch(saveManualRun({ session, times: createTypedTimes(context) }))
  }],

  labelShot: [2, createRecordAction('run', async ({ device, random }, { id, shots }) => {
    const shot = random.pickItem(shots)
    if (shot) await device.dispatch(setShotLabel(id, shot.id, random.pickItem(SHOT_LABELS)))
  })],

  correctRun: [8, createRecordAction('run', (context, run) => {
    const { device, random } = context
    const shot = random.pickItem(run.shots)
    const shotCorrections = shot
      ? [setShotRemoved(run.id, shot.id, !shot.removed), setShotTime(run.id, shot.id, createShot(context).timeMs)]
      : []
    return device
      .dispatch(random.pickItem([addShot(run.id, createShot(context)), ...shotCorrections]))
      .catch(ignoreErrorCode('duplicate_shot_time'))
  })],

  scoreRun: [3, createRecordAction('run', ({ device, random }, { id }) => {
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
    const session = pickParent('session')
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
