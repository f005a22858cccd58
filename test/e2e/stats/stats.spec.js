import { getPastDate } from '../../stats/sessionBuilders.js'
import {
  VIEWPORTS,
  buildFirearm,
  chooseOption,
  expect,
  getPicker,
  getTile,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { insertSessions, tapChartPoint } from '../support/statsPage.js'

const expectTile = (page, label, value) => expect(getTile(page, label)).toHaveText(`${label}${value}`)
const expectOpenSession = (page, location) => expect(page.getByText(location)).toBeVisible()

test('acceptance 10: averages of 1.5 s and 1.3 s give a best and a falling line', async ({ page, device }) => {
  await insertSessions(device, [{ ageInDays: 2, runs: [[1400, 1700], [1600, 1800]] }])
  await pressButton(page, 'Stats')
  await expect(page.getByText('Not enough data yet')).toBeVisible()

  await insertSessions(device, [
    { ageInDays: 1, runs: [[1250, 1500], [1350], [], { timesMs: [500], status: 'aborted' }] }
  ])
  await expectTile(page, 'Best first shot', '1.25')
  await expectTile(page, 'Avg first shot', '1.40')
  await expectTile(page, 'Avg split', '0.25')
  await expectTile(page, 'Runs', '4')
  await expect(page.getByText('4 more runs, on other days, to tell a trend')).toBeVisible()
  await expect(page.getByText('Avg split includes reloads')).toBeVisible()
  await expect(page.getByTestId('trend-chart')).toBeInViewport({ ratio: 1 })

  const points = page.getByTestId('chart-point')
  await expect(points).toHaveCount(2)
  const [firstBox, secondBox] = [await points.first().boundingBox(), await points.last().boundingBox()]
  expect(secondBox.x).toBeGreaterThan(firstBox.x)
  expect(secondBox.y).toBeGreaterThan(firstBox.y + 50)
})

test('Home, Session Detail, the card, History and Stats report the same statistics', async ({ page, device }) => {
  const runs = [[1084, 1300], [1346, 1530, 1800], [], { timesMs: [500, 550], status: 'aborted' }]
  await insertSessions(device, [{ ageInDays: 1, runs }, { runs }])
  async function expectFirstShotTiles () {
    await expectTile(page, 'Best first shot', '1.08')
    await expectTile(page, 'Avg first shot', '1.22')
  }

  await expect(page.getByRole('button', { name: /Last session/ }))
    .toHaveText(/2 of 4 runs timed.*Best, 3 shots1\.80Best first shot1\.08/)
  await openLastSession(page)
  await expectFirstShotTiles()
  await pressButton(page, 'Share')
  await expect(page.getByTestId('share-card')).toHaveAccessibleName(
    /Best, 3 shots 1\.80, Runs 2, Best first shot 1\.08, .*Avg first shot 1\.22, Best split 0\.18/
  )
  await pressButton(page, 'Back')
  await expectFirstShotTiles()
  await pressButton(page, 'Back')
  await pressButton(page, 'History')
  await expect(page.getByRole('button', { name: /4 runs.*Best, 3 shots 1\.80/ })).toHaveCount(2)
  await pressButton(page, 'Back')
  await pressButton(page, 'Stats')
  await expectFirstShotTiles()
  await expectTile(page, 'Runs', '4')
})

test('a tap near one chart point opens its session, and near several a dialog', async ({ page, device }) => {
  await page.setViewportSize(VIEWPORTS.small)
  const sessions = Array.from({ length: 20 }, (_, index) =>
    ({ ageInDays: 20 - index, drillType: `Stage ${index}`, location: `Bay ${index}`, runs: [[1500 - 10 * index]] }))
  await insertSessions(device, sessions.slice(0, 3))
  await pressButton(page, 'Stats')
  await tapChartPoint(page, 1, { x: 22, y: -22 })
  await expectOpenSession(page, 'Bay 1')
  await pressButton(page, 'Back')

  await insertSessions(device, sessions.slice(3))
  await tapChartPoint(page, 10)
  await expect(page.getByRole('dialog').getByText(/^Stage/)).toHaveText(['Stage 11', 'Stage 10', 'Stage 9'])
  await pressButton(page, /Stage 9/)
  await expectOpenSession(page, 'Bay 9')
})

test('Stats opens on the latest mode, and applies and remembers its four filters', async ({ page, device }) => {
  const firearm = buildFirearm({ archived: true })
  await insertSessions(device, [
    { ageInDays: 200, firearmId: firearm.id, runs: [[1100]] },
    { ageInDays: 100, firearmId: firearm.id, drillType: 'draw', runs: [[1200]] },
    { ageInDays: 20, drillType: 'Draw', runs: [[1300]] },
    { ageInDays: 10, runs: [[1050]] },
    { ageInDays: 2, mode: 'dry', runs: [[900]] },
    { ageInDays: 1, mode: 'dry', runs: [[950]] }
  ], [firearm])
  await pressButton(page, 'Stats')
  await expectTile(page, 'Runs', '2')

  await pressButton(page, 'Filters: Dry')
  await chooseOption(page, 'All')
  await expectTile(page, 'Runs', '6')
  await expect(page.getByText('Mixed: live and dry fire')).toBeVisible()
  const markerColors = await page
    .getByTestId('chart-point')
    .evaluateAll(markers => markers.map(marker => marker.getAttribute('fill')))
  expect(new Set(markerColors).size).toBe(2)

  await getPicker(page, 'Firearm').selectOption({ label: 'Test Pistol (archived)' })
  await expectTile(page, 'Best first shot', '1.10')
  await getPicker(page, 'Drill').selectOption({ label: 'Draw' })
  await expect(page.getByText('Not enough data yet')).toBeVisible()
  await getPicker(page, 'Firearm').selectOption({ label: 'All firearms' })
  await expectTile(page, 'Avg first shot', '1.25')
  await getPicker(page, 'Drill').selectOption({ label: 'All drills' })

  await getPicker(page, 'Date range').selectOption({ label: 'Last 30 days' })
  await expectTile(page, 'Runs', '4')

  await device.restartApp()
  await pressButton(page, 'Stats')
  await expectTile(page, 'Runs', '4')
  await pressButton(page, 'Filters: Last 30 days')
  await getPicker(page, 'Date range').selectOption({ label: 'Custom dates' })
  for (const [name, ageInDays] of [[/^From/, 100], [/^To/, 10]]) {
    await pressButton(page, name)
    await page.locator('input[type=date]').fill(getPastDate(ageInDays).slice(0, 10))
    await pressButton(page, 'Done')
  }
  await pressButton(page, 'Done')
  await expectTile(page, 'Runs', '3')
})

test('chart and consistency follow the metric, and a best opens its session', async ({ page, device }) => {
  const fourAces = { expectedShotCount: 4, reloadShots: [3], parMs: 3000, score: { powerFactor: 'minor', alpha: 4 } }
  await insertSessions(device, [
    { ageInDays: 2, runs: [{ ...fourAces, timesMs: [1000, 1200, 3000, 3200] }] },
    { ageInDays: 1, location: 'Bay 2', runs: [{ ...fourAces, timesMs: [900, 1100, 2300, 2500] }] }
  ])
  await pressButton(page, 'Stats')

  for (const [name, median] of [['Reload', '1.50'], ['Split', '0.20'], ['Hit factor', '7.13']]) {
    await getPicker(page, 'Chart metric').selectOption({ label: `${name} by session` })
    await expectTile(page, 'Median', median)
  }
  // Sessions with equal dates would be ordered by their random ids.
  const date = new Date(Date.parse(getPastDate(1)) + 1).toISOString()
  await insertSessions(device, [
    { date, drillType: 'Draw', runs: [{ timesMs: [1000], score: { powerFactor: 'minor', alpha: 1 } }] }
  ])
  await expectTile(page, 'Runs', '3')
  await expect(page.getByText('Bill Drill · 4 shots')).toBeVisible()
  await expect(page.getByTestId('chart-point')).toHaveCount(2)
  await getPicker(page, 'Chart metric').selectOption({ label: 'Transition by session' })
  await expect(page.getByText('No trend yet')).toBeVisible()

  await expectTile(page, 'Par made', '50%')
  await expectTile(page, 'Practice days', '2')
  await expectTile(page, 'Live rounds', 'No firearm9')
  await pressButton(page, 'Show more')
  await expect(page.getByRole('button', { name: /^Hit factor.*8\.0000/ })).toBeVisible()
  await pressButton(page, /^Total time.*2\.50/)
  await expectOpenSession(page, 'Bay 2')
})
