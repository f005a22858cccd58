import { buildSessions } from '../../stats/sessionBuilders.js'
import {
  checkLayout,
  chooseOption,
  expect,
  fillField,
  getShotRows,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'

const EL_PRESIDENTE = { expectedShotCount: 12, reloadShots: [7], transitionShots: [3, 5, 9, 11], parMs: 10_000 }
const TIMES_MS = [1500, 1700, 2000, 2200, 2500, 2700, 4200, 4400, 4700, 4900, 5200, 5400]

async function openSession (device, { setup, runs, ...fields }) {
  await device.insertRecords(buildSessions([{ setup, runs: runs.map(run => ({ ...setup, ...run })), ...fields }]))
  await openLastSession(device.page)
}

test('a make-up shot is marked, a false shot removed and an ignored sound counted', async ({ device, page }) => {
  const timesMs = [...TIMES_MS.slice(1), 1850, 7900]
  await openSession(device, { setup: EL_PRESIDENTE, runs: [{ timesMs, ignoredSounds: [{ timeMs: 1500 }] }] })
  await pressButton(page, /^Run 1/)
  await expect(getVisibleText(page, 'Ignored sound')).toBeVisible()
  await checkLayout(page, 'run-extra-shot')

  await pressButton(page, 'Count the sound at 1.50 s')
  await expect(getShotRows(page)).toHaveCount(14)
  await pressButton(page, /^Shot 3/)
  await checkLayout(page, 'shot-label-dialog')
  await chooseOption(page, 'Make-up')
  await expect(getTile(page, 'Make-up')).toBeVisible()
  await pressButton(page, 'Keep the first 12')

  for (const [name, text] of [['Total', '5.40'], ['Transitions', '1.05'], ['Reload', '1.50'], ['Make-up', '0.15']]) {
    await expect(getTile(page, name)).toContainText(text)
  }
  await checkLayout(page, 'run-breakdown')
})

test('Run Detail counts an aborted run, and rejects a duplicate time or tap', async ({ device, page }) => {
  await openSession(device, { runs: [{ timesMs: [2376, 2634, 2896], status: 'aborted' }] })
  await pressButton(page, /^Run 1/)
  await expect(getShotRows(page)).toHaveText([/2\.38/, /2\.63\ss0\.25/, /2\.90\ss0\.27/])
  await pressButton(page, 'Count this run')

  await pressButton(page, /^Shot 3/)
  await pressButton(page, 'Edit time')
  await fillField(page, 'Time in seconds', '2.63')
  await pressButton(page, 'Save')
  await expect(getVisibleText(page, 'Another shot already has that time.')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Time in seconds' })).toHaveValue('2.63')
  await pressButton(page, 'Cancel')

  await page.getByRole('button', { name: 'Remove shot 2' }).dblclick({ delay: 100 })
  await pressButton(page, 'Back')
  await expect(page.getByRole('button', { name: /^Run 1/ })).toContainText('2 shots2.90')
})

test('Score hits keeps a lowered A count, and shows why the trend excludes a short run', async ({ device, page }) => {
  await openSession(device, { setup: EL_PRESIDENTE, runs: [{ timesMs: TIMES_MS }, { timesMs: TIMES_MS.slice(0, 3) }] })
  await pressButton(page, /^Run 1/)
  await pressButton(page, 'Score hits')
  for (const name of ['Decrease A', 'Decrease A', 'Decrease A', 'Increase C', 'Increase C', 'Increase Miss']) {
    await pressButton(page, name)
  }
  await expect(getVisibleText(page, '12 of 12 scored')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getVisibleText(page, '9 A · 2 C · 1 Miss')).toBeVisible()

  await pressButton(page, 'Back')
  await pressButton(page, /^Run 2.*Short run: 3 of 12 shots/)
  await pressButton(page, 'Score hits')
  await expect(getVisibleText(page, '3 of 12 scored')).toBeVisible()
  await expect(getVisibleText(page, /Expected 12 shots, counted 3.*out of your trends/)).toBeVisible()
})

test('a typed two-string Virginia Count classifier is scored once', async ({ device, page }) => {
  const course = { stringShotCounts: [8, 8], scoringMethod: 'virginia', steelCount: 2, highHitFactor: 12.5 }
  await openSession(device, { drillType: 'Classifier', setup: { expectedShotCount: 16 }, course, runs: [] })
  await pressButton(page, 'Type in a run')
  await fillField(page, 'Total', '3.53')
  await pressButton(page, 'Next string')
  await expect(getVisibleText(page, 'String 2 of 2 · 8 shots')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('')
  await fillField(page, 'Total', '3.80')
  await checkLayout(page, 'manual-string')
  await pressButton(page, 'Save')

  await pressButton(page, /^Run 1.*String 1/)
  await pressButton(page, 'Score hits')
  await expect(getTile(page, 'Hit factor')).toContainText('10.914116 of 16 scored · 87.31%')
  await checkLayout(page, 'score-classifier')
  await pressButton(page, 'Save')
  await expect(getVisibleText(page, '14 A · 2 Steel · Minor · 80 points · 87.31%')).toBeVisible()
  await chooseOption(page, 'String 2')
  await expect(getTile(page, 'Total')).toContainText('3.80')
  await checkLayout(page, 'run-classifier')
})

test('a typed best is announced and marked, and a par-only run shows its own par', async ({ device, page }) => {
  const runs = [{ timesMs: [1000] }, { isParOnly: true, parMs: 900 }]
  await openSession(device, { drillType: 'Draw', setup: { expectedShotCount: 1, parMs: 1500 }, runs })
  await expect(page.getByRole('button', { name: /^Run 2/ })).toContainText('Par 0.90 s, untimed')

  await pressButton(page, 'Type in a run')
  await fillField(page, 'Total', '0.95')
  await pressButton(page, 'Save')
  await expect(page.getByRole('alert')).toHaveText('Personal best: first shot')
  await expect(page.getByRole('button', { name: /^Run 3/ })).toContainText('Personal best: first shot')
  await checkLayout(page, 'session-best')
})

test.describe('in Berlin', () => {
  test.use({ deviceOptions: { timezoneId: 'Europe/Berlin' } })

  test('a session from Los Angeles keeps its day and time', async ({ device, page }) => {
    const session = { date: '2026-03-03T03:30:00.000Z', utcOffsetMinutes: -480, runs: [[1200]] }
    await device.insertRecords(buildSessions([session]))
    await pressButton(page, 'History')
    await expect(page.getByRole('heading', { name: 'Mon, Mar 2, 2026' })).toBeVisible()
    await pressButton(page, /^Bill Drill/)
    await expect(getVisibleText(page, 'Mar 2, 2026, 7:30 PM')).toBeVisible()
  })
})

test('a run with an undetected shot leads its session once the shooter counts it', async ({ device, page }) => {
  await openSession(device, { setup: EL_PRESIDENTE, runs: [{ timesMs: TIMES_MS.toSpliced(3, 1) }] })
  await pressButton(page, /^Run 1.*Short run: 11 of 12 shots/)
  await pressButton(page, 'Score hits')
  await expect(getVisibleText(page, '11 of 12 scored')).toBeVisible()
  await pressButton(page, 'I fired all 12')
  await expect(getVisibleText(page, '12 of 12 scored')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getVisibleText(page, '1 shot was not heard.')).toBeVisible()
  await checkLayout(page, 'run-undetected-shot')
  await pressButton(page, 'Back')
  await expect(getTile(page, 'Best hit factor')).toContainText('11.1111')

  await pressButton(page, /^Run 1/)
  await pressButton(page, 'It was a short run')
  await expect(getVisibleText(page, 'Short run: 11 of 12 shots')).toBeVisible()
})
