import { getSessionDay } from '../../domain/sessionDay.js'
import { defineQuery } from '../db/index.js'

export const getFirearmKey = session => session.firearmId ?? ''

/** The rows of the shooter of `session` and, for a guest with a listed firearm, the owner's, by precedence. */
function findCalibrationRows (database, session) {
  const { mode, isGuest, firearmId } = session
  return database.query(`
    SELECT * FROM calibrations WHERE firearmId = ? AND mode = ? AND day IN ('', ?) AND isGuest IN (?, ?)
    ORDER BY isGuest DESC, day
  `, [getFirearmKey(session), mode, getSessionDay(session), Number(isGuest), Number(isGuest && !firearmId)])
}

const getFirstValue = (rows, name) => rows.find(row => row[name] !== null)?.[name] ?? null

/** `{ sensitivity, profile }` for the firearm and mode of `session` on this device. Each can be null. */
export async function getCalibration (database, session) {
  const rows = await findCalibrationRows(database, session)
  return { sensitivity: getFirstValue(rows, 'sensitivity'), profile: JSON.parse(getFirstValue(rows, 'profile')) }
}

/** Stores those of `sensitivity` and `profile` that are defined. A guest's apply to the session's day only. */
export async function writeCalibration (transaction, session, { sensitivity, profile, isDayScoped }) {
  const sessionDay = getSessionDay(session)
  const isGuest = Number(session.isGuest)
  const day = isGuest || isDayScoped ? sessionDay : ''
  const rows = await findCalibrationRows(transaction, session)
  transaction.executeSql("DELETE FROM calibrations WHERE day <> '' AND day < ?", [sessionDay])
  transaction.replaceRows('calibrations', [{
    firearmId: getFirearmKey(session),
    mode: session.mode,
    isGuest,
    day,
    ...rows.find(row => row.isGuest === isGuest && row.day === day),
    ...sensitivity !== undefined && { sensitivity },
    ...profile !== undefined && { profile: profile && JSON.stringify(profile) }
  }])
}

/**
 * Stores a profile that a correction has changed. Live fire needs none, and one from another range can reject shots,
 * so without a calibration a live profile applies to the session's day only.
 */
export async function writeLearnedProfile (transaction, session, profile) {
  const isCalibrated = (await findCalibrationRows(transaction, session)).some(row => row.day === '' && row.profile)
  await writeCalibration(transaction, session, { profile, isDayScoped: session.mode === 'live' && !isCalibrated })
}

export function deleteCalibrationRows (transaction, session) {
  const parameters = [getFirearmKey(session), session.mode, Number(session.isGuest)]
  transaction.executeSql('DELETE FROM calibrations WHERE firearmId = ? AND mode = ? AND isGuest = ?', parameters)
}

/**
 * `{ sensitivity, hasProfile, isDeletable, shouldOffer }` for a session. `shouldOffer` is true without a profile,
 * until this device has timed another session with the same firearm and mode.
 */
export async function getCalibrationStatus (database, sessionId) {
  const session = await database.getRecord('session', sessionId)
  if (!session) return null
  const rows = await findCalibrationRows(database, session)
  const hasProfile = rows.some(row => row.profile !== null)
  const findEarlierUse = () => database.query(`
    SELECT 1 FROM runSounds CROSS JOIN runs ON runs.id = runId CROSS JOIN sessions ON sessions.id = sessionId
    WHERE sessionId <> ? AND COALESCE(firearmId, '') = ? AND mode = ? AND isGuest = 0 LIMIT 1
  `, [sessionId, getFirearmKey(session), session.mode])
  return {
    sensitivity: getFirstValue(rows, 'sensitivity'),
    hasProfile,
    isDeletable: rows.some(row => row.isGuest === Number(session.isGuest) && (row.sensitivity || row.profile)),
    shouldOffer: !hasProfile && !session.isGuest && (await findEarlierUse()).length === 0
  }
}

export const useCalibrationStatusQuery = defineQuery('calibrationStatus', getCalibrationStatus)
