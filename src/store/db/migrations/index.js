import { VERSION_1 } from './version1.js'
import { CALIBRATION_STEPS } from './version2/calibrations.js'
import { DERIVED_DATA_STEPS } from './version2/derivedData.js'
import { IMPORT_STEPS } from './version2/imports.js'
import { OUTBOX_STEPS } from './version2/outbox.js'
import { RECORD_STEPS } from './version2/records.js'

// Each entry lists the steps that lead to one schema version: SQL statements, and async functions that receive the
// SQL transaction. A released entry never changes. All SQL runs on SQLite 3.9, the version in Android 7.
export const MIGRATIONS = [
  VERSION_1,
  [...RECORD_STEPS, ...OUTBOX_STEPS, ...DERIVED_DATA_STEPS, ...CALIBRATION_STEPS, ...IMPORT_STEPS]
]
