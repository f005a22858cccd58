import { TABLE_NAMES, runTransaction } from '../../src/store/db/index.js'
import { generateTrainingLog } from './generateTrainingLog.js'
import { DEMO_CYCLE, DEMO_DRILLS } from './trainingPlan.js'

const DEMO_LOG_OPTIONS = {
  seed: 1,
  dayCount: 182,
  customDrills: DEMO_DRILLS,
  cycle: DEMO_CYCLE,
  cycleCount: 6,
  minRunCount: 5,
  maxRunCount: 10
}

/** Saves the records of a generated `log` that the database lacks, with their outbox items. */
export const insertTrainingLog = log => runTransaction(async transaction => {
  for (const entity of ['firearm', 'drill', 'routine', 'session', 'run']) {
    const tableName = TABLE_NAMES[entity]
    const storedIds = new Set((await transaction.query(`SELECT id FROM ${tableName}`)).map(row => row.id))
    transaction.insertRecords(entity, log[tableName].filter(record => !storedIds.has(record.id)))
  }
})

/** Adds half a year of training that ends now. Its ids are constant, so a second call adds nothing. */
export const loadDemoData = () => (dispatch, getState, { platform }) =>
  dispatch(insertTrainingLog(generateTrainingLog({ ...DEMO_LOG_OPTIONS, endTimeMs: platform.clock.getTime() })))
