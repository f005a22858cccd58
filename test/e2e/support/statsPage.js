import { buildSessions } from '../../stats/sessionBuilders.js'
import { openLastSession, pressButton } from './interactions.js'

/** Inserts `firearms` and the sessions that `buildSessions` makes of `descriptions`. */
export function insertSessions (device, descriptions, firearms = []) {
  return device.insertRecords({ firearms, ...buildSessions(descriptions) })
}

/** Taps `offset` points from the center of a chart point, to simulate touch inaccuracy. */
export async function tapChartPoint (page, pointIndex, offset = { x: 0, y: 0 }) {
  const point = page.getByTestId('chart-point').nth(pointIndex)
  await point.hover()
  const { x, y, width, height } = await point.boundingBox()
  await page.mouse.click(x + width / 2 + offset.x, y + height / 2 + offset.y)
}

export async function openShareCard (page) {
  await openLastSession(page)
  await pressButton(page, 'Share')
  await page.getByRole('heading', { name: 'Share Card' }).waitFor()
}
