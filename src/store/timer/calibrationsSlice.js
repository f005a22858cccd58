import { createSqlQuery, databaseApi, runTransaction } from '../db/index.js'

const getFirearmKey = firearmId => firearmId ?? ''

/** The sensitivity calibrated on this device for a firearm (or for none) and mode, or null. */
export async function getCalibratedSensitivity (database, { firearmId, mode }) {
  const [row] = await database.query('SELECT sensitivity FROM calibrations WHERE firearmId = ? AND mode = ?', [getFirearmKey(firearmId), mode])
  return row?.sensitivity ?? null
}

export const saveCalibration = ({ firearmId, mode, sensitivity }) => runTransaction(transaction =>
  transaction.replaceRows('calibrations', [{ firearmId: getFirearmKey(firearmId), mode, sensitivity }]))

export const deleteCalibration = ({ firearmId, mode }) => runTransaction(transaction =>
  transaction.executeSql('DELETE FROM calibrations WHERE firearmId = ? AND mode = ?', [getFirearmKey(firearmId), mode]))

export const calibrationsSlice = databaseApi.injectEndpoints({
  endpoints: build => ({
    calibratedSensitivity: build.query(createSqlQuery(['calibrations'], getCalibratedSensitivity))
  })
})

export const { useCalibratedSensitivityQuery } = calibrationsSlice
