import { getDrillKey } from '../../../domain/drillNames.js'
import { runTransaction } from '../../db/index.js'
import { findDrill, findDrillSessions } from '../drillQueries.js'

async function renameRoutineSteps (transaction, previousName, drillType) {
  const renameStep = step => getDrillKey(step.drillType) === getDrillKey(previousName) ? { ...step, drillType } : step
  const routines = await transaction.findRecords('routine')
  const fieldSets = routines.map(({ id, steps }) => ({ id, steps: steps.map(renameStep) }))
  await transaction.updateRecordsIndirectly('routine', fieldSets)
}

async function renameSessions (transaction, previousName, drillType) {
  const sessions = await findDrillSessions(transaction, previousName)
  await transaction.updateRecordsIndirectly('session', sessions.map(({ id }) => ({ id, drillType })))
}

/**
 * Creates a drill, or changes the one with `fields.id`. Shot numbers above expectedShotCount are dropped. Routines
 * follow a new name, and with `shouldRenameSessions` so do the sessions of the previous name.
 */
export const saveDrill = (fields, { shouldRenameSessions } = {}) => runTransaction(async transaction => {
  const storedDrill = await transaction.getRecord('drill', fields.id)
  // Of two drills with one name, routines use the one that findDrill returns.
  const isUsedByName = storedDrill && (await findDrill(transaction, storedDrill.name)).id === storedDrill.id
  const { expectedShotCount, reloadShots = [], transitionShots = [] } = { ...storedDrill, ...fields }
  const normalizeShotNumbers = numbers => numbers.filter(number => number <= expectedShotCount).sort((a, b) => a - b)
  const drill = await transaction.saveRecord('drill', {
    ...fields,
    reloadShots: normalizeShotNumbers(reloadShots),
    transitionShots: normalizeShotNumbers(transitionShots)
  })
  if (storedDrill && storedDrill.name !== drill.name) {
    if (isUsedByName) await renameRoutineSteps(transaction, storedDrill.name, drill.name)
    if (shouldRenameSessions) await renameSessions(transaction, storedDrill.name, drill.name)
  }
  return drill
})

export const deleteDrill = drillId => runTransaction(transaction => transaction.deleteRecordById('drill', drillId))
