import { runSchema } from '@beepmark/protocol'
import fc from 'fast-check'

import { parseRuns } from '../../../test/transfer/parseText.js'

const timeArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.nat(40_000).map(count => String(count / 10_000)) },
  { weight: 1, arbitrary: fc.constantFrom('0', '-1', '60', '120', '120.001', '1e9', '0:01.2345', '1234.5ms') }
)
const listArbitrary = fc.array(timeArbitrary, { maxLength: 4 }).map(times => times.join(' '))
const optionalTimeArbitrary = fc.option(timeArbitrary, { nil: '', freq: 2 })

// importRecords stores these shots without parsing them.
test.each(['shotTimesMs', 'splitsMs'])('the shots of every accepted row of %s are complete and valid', async key => {
  const rowArbitrary = fc.tuple(optionalTimeArbitrary, optionalTimeArbitrary, listArbitrary, listArbitrary)
  const lines = fc.sample(rowArbitrary, { seed: 3, numRuns: 2000 }).map(cells => ['@', ...cells].join(';'))
  const columnKeys = ['date', 'firstShotMs', 'totalMs', key, 'removedShotTimesMs']

  const { runs } = await parseRuns(['Date;First shot;Total;Times;Removed', ...lines].join('\n'), { columnKeys })

  const shotLists = runs.map(run => run.shots).filter(shots => shots.length > 0)
  expect(shotLists.length).toBeGreaterThan(200)
  expect(shotLists.map(shots => runSchema.shape.shots.parse(shots))).toStrictEqual(shotLists)
})
