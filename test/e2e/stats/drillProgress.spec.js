import { range } from 'd3-array'

import { describeTypedRun } from '../../stats/sessionBuilders.js'
import {
  buildFirearm,
  checkLayout,
  chooseOption,
  expect,
  getPicker,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { insertSessions } from '../support/statsPage.js'

const FOUR_ACES = { expectedShotCount: 4, reloadShots: [3], distance: 7, distanceUnit: 'yd' }

/** Six runs whose reloads take 1.50 to 2.50 s and whose splits take 0.20 s. */
function describeSession (ageInDays, drawMs, { distance = 7, ...fields }) {
  const runs = range(1500, 2501, 200).map(reloadMs => ({
    ...FOUR_ACES,
    distance,
    timesMs: [0, 200, 200 + reloadMs, 400 + reloadMs].map(timeMs => drawMs + timeMs)
  }))
  return { ageInDays, drillType: 'Four Aces', runs, ...fields }
}

test('Drill Progress opens in two taps from Home and shows four comparisons', async ({ page, device }) => {
  const firearms = ['Shadow 2', 'Glock 17'].map(name => buildFirearm({ name }))
  const [shadow, glock] = firearms.map(({ id }) => ({ firearmId: id }))
  await insertSessions(device, [-20, 20, -10, 10].flatMap((offsetMs, index) => [
    describeSession(95 + 5 * index, 1500 + offsetMs, shadow),
    describeSession(1 + 5 * index, 1200 + offsetMs, shadow),
    describeSession(2 + 5 * index, 950 + offsetMs, { ...shadow, mode: 'dry' }),
    describeSession(3 + 5 * index, 1400 + offsetMs, glock),
    describeSession(4 + 5 * index, 2400 + offsetMs, { ...shadow, distance: 25 })
  ]), firearms)

  await pressButton(page, 'Stats')
  await checkLayout(page, 'stats')
  await pressButton(page, /^Four Aces.*20 sessions/)

  await expect(getTile(page, 'Draw')).toHaveText('Draw · was 1.500.30 s faster1.20')
  await expect(getTile(page, 'Reload')).toHaveText('Reload · was 2.00No change2.00')
  await expect(getTile(page, 'Total')).toHaveText('Total · was 3.900.30 s faster3.60')
  await expect(page.getByText('Dry fire is 0.25 s faster than live (Shadow 2)')).toBeVisible()
  await expect(getTile(page, 'Total time').getByTestId(/^(live|dry)-line$/)).toHaveCount(2)
  await expect(getTile(page, 'Glock 17')).toContainText('3.80')
  await expect(page.getByText('Shadow 2 is 0.20 s faster')).toBeVisible()
  await expect(getTile(page, 'What to work on')).toHaveText('Work on the reload0.43 s a run behind your best ones')
  await checkLayout(page, 'drill-progress')

  await pressButton(page, 'What to compare')
  await checkLayout(page, 'drill-progress-options')
  await chooseOption(page, 'Live')
  await getPicker(page, 'Shots and distance').selectOption({ label: '4 shots · 25 yd' })
  await pressButton(page, 'Done')
  await expect(getTile(page, 'Draw')).toHaveText('DrawToo few earlier runs2.40')
})

test('seven par-only sessions show their progress, and Practice it opens the Timer', async ({ page, device }) => {
  await insertSessions(device, [4000, 3600, 3300, 3000, 2700, 2500, 2300].map((parMs, index) => ({
    ageInDays: 7 - index,
    mode: 'dry',
    drillType: 'Four Aces',
    runs: range(10).map(runIndex =>
      ({ ...FOUR_ACES, parMs, isParOnly: true, reportedParResult: runIndex < 8 ? 'made' : 'missed' }))
  })))
  await pressButton(page, 'Stats')
  await expect(getTile(page, 'Lowest par')).toContainText('2.30')
  await expect(page.getByText('Par 4.00 to 2.30 s in 7 sessions')).toBeVisible()

  await pressButton(page, /^Four Aces.*7 sessions/)
  await expect(getTile(page, 'Par')).toContainText('Par 4.00 to 2.30 s in 7 sessionsMade 56 of 70 par-only runs (80%)')
  await expect(getTile(page, 'Par').getByTestId('chart-point')).toHaveCount(7)
  await checkLayout(page, 'drill-progress-par')

  await pressButton(page, 'Practice it')
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible()
  expect(await device.findRecords('session', '1 ORDER BY date DESC LIMIT 1'))
    .toMatchObject([{ drillType: 'Four Aces', mode: 'dry' }])
  expect(await device.findRecords('session')).toHaveLength(8)
})

test('a log of totals gives Stats their tiles and trend, and no tile without a value', async ({ page, device }) => {
  await insertSessions(device, [3000, 2910, 2790, 2700, 2610, 2500].map((totalMs, index) =>
    ({ ageInDays: 60 - 10 * index, runs: [describeTypedRun({ totalMs, source: 'import' })] })))
  await pressButton(page, 'Stats')
  await expect(getTile(page, 'Best total')).toContainText('2.50')
  await expect(getTile(page, 'Avg total')).toContainText('2.75')
  await expect(page.getByText('0.50 s faster in 6 sessions')).toBeVisible()
  await expect(getVisibleText(page, /^–$/)).toHaveCount(0)
  await checkLayout(page, 'stats-totals')
})

test('the drill list opens the page of a drill without runs', async ({ page }) => {
  await pressButton(page, 'New Session')
  await pressButton(page, 'Browse drills')
  await pressButton(page, 'Progress in Bill Drill')
  await expect(getVisibleText(page, 'No runs yet')).toBeVisible()
  await checkLayout(page, 'drill-progress-empty')
})

test('Session Detail opens the page at its distance, which names pooled firearms', async ({ page, device }) => {
  const firearms = ['Shadow 2', 'Glock 17'].map(name => buildFirearm({ name }))
  await insertSessions(device, [
    describeSession(1, 2400, { firearmId: firearms[0].id, distance: 25 }),
    describeSession(2, 2000, { firearmId: firearms[1].id, distance: 25, mode: 'dry' }),
    describeSession(3, 1200, { firearmId: firearms[0].id })
  ], firearms)
  await openLastSession(page)
  await pressButton(page, 'Progress in this drill')
  await expect(getVisibleText(page, 'Live · Shadow 2 · 4 shots · 25 yd')).toBeVisible()
  await expect(getVisibleText(page, 'Live 4.80 · Dry 4.40 (Different firearms)')).toBeVisible()
})
