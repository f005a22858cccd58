import { runTransaction } from '../../db/index.js'

/** Creates a drill, or changes the one with `fields.id`. Shot numbers above expectedShotCount are dropped. */
export const saveDrill = fields => runTransaction(transaction => {
  const normalizeShotNumbers = shotNumbers =>
    shotNumbers.filter(number => number <= fields.expectedShotCount).sort((a, b) => a - b)
  return transaction.saveRecord('drill', {
    ...fields,
    reloadShots: normalizeShotNumbers(fields.reloadShots),
    transitionShots: normalizeShotNumbers(fields.transitionShots)
  })
})

export const deleteDrill = drillId => runTransaction(transaction => transaction.deleteRecordById('drill', drillId))
