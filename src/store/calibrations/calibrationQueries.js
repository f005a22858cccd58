import { defineQuery, runTransaction } from '../db/index.js'
import { overrideSensitivity } from '../timer/timerSlice.js'

const getFirearmKey = firearmId => firearmId ?? ''

/** The sensitivity calibrated on this device for a session's firearm (or for none) and mode, or null. */
export async function getCalibratedSensitivity (database, sessionId) {
  const [row] = await database.query(
    `
    SELECT sensitivity FROM sessions JOIN calibrations USING (mode)
    WHERE sessions.id = ? AND calibrations.firearmId = COALESCE(sessions.firearmId, ?)`,
    [sessionId, getFirearmKey(null)]
  )
  return row?.sensitivity ?? null
}

/** Stores a calibration, which replaces a value set with the slider. */
export const saveCalibration = ({ firearmId, mode, sensitivity }) => async dispatch => {
  await dispatch(
    runTransaction(transaction =>
      transaction.replaceRows('calibrations', [{ firearmId: getFirearmKey(firearmId), mode, sensitivity }])
    )
  )
  dispatch(overrideSensitivity({ firearmId, mode, sensitivity: null }))
}

export const deleteCalibration = ({ firearmId, mode }) => runTransaction(transaction =>
  transaction.executeSql('DELETE FROM calibrations WHERE firearmId = ? AND mode = ?', [getFirearmKey(firearmId), mode]))

export const useCalibratedSensitivityQuery = defineQuery('calibratedSensitivity', getCalibratedSensitivity)
