import { describeTypedRun } from '../../stats/sessionBuilders.js'
import {
  buildFirearm, checkLayout, checkScreen, chooseOption, expect, getTile, getVisibleText, pressButton, test
} from '../support/index.js'
import { insertSessions } from '../support/statsPage.js'

const FIREARM = buildFirearm({ name: 'Shadow 2' })

const createShotTimes = (firstShotMs, shotCount) =>
  Array.from({ length: shotCount }, (_, index) => firstShotMs + 186 * index)

function describeStageRun (firstShotMs, charlie) {
  const timesMs = [0, 190, 520, 700, 1060, 1240, 2790, 2980, 3330, 3520, 3860, 4050].map(timeMs => firstShotMs + timeMs)
  const score = { powerFactor: 'minor', alpha: 12 - charlie, charlie }
  return { timesMs, expectedShotCount: 12, reloadShots: [7], transitionShots: [3, 5, 9, 11], score }
}

const describeBillDrillRuns = bestFirstShotMs =>
  [120, 50, 70, 0, 30].map(offsetMs => createShotTimes(bestFirstShotMs + offsetMs, 6))

const describeParOnlyRuns = (parMs, madeCount) =>
  Array.from({ length: 10 }, (_, index) => ({ parMs, reportedParResult: index < madeCount ? 'made' : 'missed' }))

const SESSIONS = [
  ['2025-03-04T10:00', 'Match stage', [19_500, 18_420].map(totalMs => describeTypedRun({ totalMs }))],
  ['2025-03-08T10:00', 'Blake Drill', [{ timesMs: [900], status: 'aborted' }]],
  ...[1, 2, 3, 4, 5, 6, 7].map(day => [`2026-12-0${day}T10:00`, 'Bill Drill', describeBillDrillRuns(1160 + 10 * day)]),
  ['2027-01-05T10:00', 'Draw', [[940], [880], [910]], { mode: 'dry' }],
  ['2027-01-10T09:00', 'Four Aces', describeParOnlyRuns(2600, 8), { mode: 'dry' }],
  ['2027-01-10T10:00', 'El Presidente', [describeStageRun(1650, 4), describeStageRun(1550, 2)]],
  ['2027-01-10T11:00', 'Bill Drill', describeBillDrillRuns(960)],
  ['2027-01-10T12:00', 'Long course', [createShotTimes(1400, 100)], { isGuest: true }]
].map(([time, drillType, runs, fields]) =>
  ({ date: `${time}:00.000Z`, firearmId: FIREARM.id, drillType, runs, ...fields }))

const getDayHeader = (page, name) => page.getByRole('heading', { name })
const getCard = page => page.getByTestId('share-card')

// Weeks start on Monday in this locale.
test.use({ deviceOptions: { locale: 'en-GB' } })

// The page's clock differs from the server's, so the device stays offline after its first sync.
test.beforeEach(async ({ device, page }) => {
  await expect(getVisibleText(page, 'Add your first firearm')).toBeVisible()
  await device.configure({ isAirplaneMode: true })
  await insertSessions(device, SESSIONS, [FIREARM])
  await page.clock.install({ time: '2027-01-10T23:00:00.000Z' })
  await device.restartApp()
})

test("Home shows the week and today without a guest's runs, and rolls over at midnight", async ({ page }) => {
  const week = page.getByRole('button', { name: /^This week/ })
  const lastSession = page.getByRole('button', { name: /Last session/ })
  await expect(week).toHaveAccessibleName('This week · 2 days · 20 runs, Tuesday, Sunday')
  await expect(lastSession).toHaveText(/^Today · 3 drills · 17 runs.*Bill Drill.*Best total1\.89Best first shot0\.96/)
  await checkScreen(page, 'home-week', 'Avg 0.24 s faster than before')

  await page.clock.fastForward('01:00:00')
  await expect(week).toHaveAccessibleName('This week · No practice yet')
  await expect(lastSession).toHaveText(/^Last session · Yesterday/)
})

test('History groups by day, filters by mode, and reaches a date in three taps', async ({ page }) => {
  const rows = page.getByRole('button', { name: /(Live|Dry) · / })
  await pressButton(page, 'History')
  await expect(getDayHeader(page, 'Today')).toHaveText('TodayShadow 2 · 17 runs · 54 rounds')
  await expect(rows).toContainText([
    /Long course.*Guest/,
    /Bill Drill.*Best total1\.89/,
    /El Presidente.*Best hit factor10\.00/,
    /Four Aces.*made 8 of 10Par2\.60/,
    /Draw.*Best first shot0\.88/
  ])
  await checkLayout(page, 'history-days')

  await pressButton(page, 'Filters: All sessions')
  await chooseOption(page, 'Dry')
  await checkLayout(page, 'history-filters')
  await pressButton(page, 'Done')
  await expect(rows).toHaveText([/Four Aces/, /Draw/])
  await expect(getDayHeader(page, 'Today')).toHaveText('TodayShadow 2 · 10 runs')
  for (const name of ['Filters: Dry', 'Clear filters']) await pressButton(page, name)

  await pressButton(page, 'Pick a date')
  await checkScreen(page, 'history-months', /^Mar$/)
  await pressButton(page, 'March 2025')
  await checkScreen(page, 'history-month-days', /^Sat$/)
  await pressButton(page, 'Tuesday, March 4')
  await expect(rows).toHaveText([/Match stage.*Best total18\.42/])
  await expect(getDayHeader(page, 'Tue, Mar 4, 2025')).toBeVisible()

  await pressButton(page, /^Match stage/)
  await expect(page.getByRole('group')).toHaveText(['Best total18.42', 'Avg total18.96'])
})

test('Session Detail and the card lead with the same result, and a run is shared with its splits', async ({ page }) => {
  for (const name of ['History', /^El Presidente/]) await pressButton(page, name)
  await expect(getTile(page, 'Best hit factor')).toContainText('10.0000')
  await checkLayout(page, 'session-scored')
  await pressButton(page, 'Share')
  await expect(getCard(page)).toHaveAccessibleName(/2027, Best hit factor 10\.0000, Runs 2/)

  for (const name of ['Back', 'Back', /^Long course/, /^Run 1/, 'Share run']) await pressButton(page, name)
  await expect(getCard(page)).toHaveAccessibleName(/Guest · .*Run 1, Total 19\.81, .*Draw 1\.40(, Split 0\.1[89]){99}$/)
})

test('the sticky header is correct after a change while History is hidden', async ({ device, page }) => {
  for (const name of ['History', /^Long course/]) await pressButton(page, name)
  await expect(getTile(page, 'Best total')).toBeVisible()
  await insertSessions(device, [{ date: '2027-01-10T13:00:00.000Z', drillType: 'Plate Rack', runs: [[1000]] }])
  await expect(page.getByRole('button', { name: /^Plate Rack/, includeHidden: true })).toBeAttached()
  await pressButton(page, 'Back')
  await expect(page.getByTestId('sticky-header')).toHaveText(/^Today/)
})
