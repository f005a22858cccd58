import { greatest } from 'd3-array'

import { getFirearmKey } from '../../csv/index.js'
import { deriveId, getParentId } from './importIds.js'

const UNKNOWN_VALUE = 'Unknown'

/**
 * Sets `firearmId` of each session draft, and returns `newFirearms` and the others to create. Firearms are matched by
 * name. An exported id only distinguishes equal names. `aliases` maps the key of a former name to its firearm's id.
 */
export function resolveFirearms (sessions, { storedFirearms, newFirearms, aliases, states }) {
  const firearmsById = new Map()
  const firearmsByKey = new Map()
  const storedIds = new Set(storedFirearms.map(firearm => firearm.id))

  function registerFirearm (firearm) {
    const key = getFirearmKey(firearm.name)
    firearmsById.set(firearm.id, firearm)
    firearmsByKey.set(key, [...firearmsByKey.get(key) ?? [], firearm])
    return firearm
  }

  function resolveFirearm ({ firearmName, firearmId, caliber, division, isFirearmArchived }) {
    if (!firearmName) return null
    const key = getFirearmKey(firearmName)
    const candidates = (firearmsByKey.get(key) ?? []).filter(
      ({ id }) => !firearmId || id === firearmId || storedIds.has(id)
    )
    const getMatchScore = firearm =>
      2 * (firearm.caliber === caliber && firearm.division === division) + (firearm.name === firearmName)
    const knownFirearm = candidates.find(firearm => firearm.id === firearmId) ??
      greatest(candidates, getMatchScore) ??
      // The user has renamed the firearm since an earlier import.
      firearmsById.get(aliases.get(key))
    if (knownFirearm) return knownFirearm

    const id = getParentId(states, firearmId && !firearmsById.has(firearmId) ? firearmId : deriveId('firearm', key))
    return firearmsById.get(id) ?? registerFirearm({
      id,
      name: firearmName,
      caliber: caliber || UNKNOWN_VALUE,
      division: division || UNKNOWN_VALUE,
      archived: isFirearmArchived
    })
  }

  storedFirearms.concat(newFirearms).forEach(registerFirearm)
  // Firearms with exported ids come first, so that rows added to an export by hand join them.
  sessions.filter(session => session.firearmId).forEach(resolveFirearm)
  for (const session of sessions) {
    const firearm = resolveFirearm(session)
    for (const name of firearm && !storedIds.has(firearm.id) ? ['caliber', 'division'] : []) {
      if (firearm[name] === UNKNOWN_VALUE && session[name]) firearm[name] = session[name]
    }
    session.firearmId = firearm?.id ?? null
  }
  return [...firearmsById.values()].filter(firearm => !storedIds.has(firearm.id))
}
