import { randomUUID } from 'node:crypto'

import { buildRoutine, buildRun, buildSession, checkLayout, expect, pressButton, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, advanceUntilVisible, locateTimer, waitForRuns } from '../support/timerPage.js'

test.use({ deviceOptions: { settings: NO_DELAY_SETTINGS } })

const createStep = (drillType, setup) => ({ id: randomUUID(), drillType, setup })

test('a six-drill dry routine runs from one tap, through a pause and a restart, and syncs', async ({
  device, openDevice, page
}) => {
  const drillTypes = ['Draw', 'Pair', 'Four Aces', 'Blake Drill', 'Bill Drill', 'Strong Hand']
  const steps = drillTypes.map((drillType, index) => createStep(drillType, {
    repetitionCount: 2, parMs: 900, restMs: index === 2 ? 60_000 : 1000, isParOnly: index > 0
  }))
  await device.insertRecords({ routines: [buildRoutine({ name: 'Evening', mode: 'dry', breakMs: 5000, steps })] })
  await device.setScript({ clapTimesMs: [700], peakDb: -20 })
  await page.clock.install()
  const timer = locateTimer(page)
  await pressButton(page, 'Routines')
  await pressButton(page, /^Start Evening$/)

  await advanceUntilVisible(page.getByText(/^Rest \d\d$/))
  await expect(page.getByText('Drill 3 of 6')).toBeVisible()
  await expect(page.getByText('Next: Blake Drill')).toBeVisible()
  await checkLayout(page, 'timer-routine-set')
  await pressButton(page, 'Pause')
  await expect(timer.getButton('Resume')).toBeVisible()
  await expect(timer.getGroup('Repetition')).toHaveText('1 / 2')

  await device.restartApp()
  await pressButton(page, /^Resume Evening/)
  await advanceUntilVisible(page.getByText('Routine done'))
  await pressButton(page, 'Done')
  await expect(timer.getButton('Quick Start')).toBeVisible()
  await expect(timer.getButton('Resume Evening')).toBeHidden()

  await expect.poll(() => device.queryDatabase('SELECT * FROM outbox')).toEqual([])
  const secondDevice = await openDevice({ email: device.email })
  await expect.poll(() => secondDevice.queryDatabase(`
    SELECT drillType, COUNT(*) AS runCount FROM sessions JOIN runs ON sessionId = sessions.id
    GROUP BY sessions.id ORDER BY date`)).toEqual(drillTypes.map(drillType => ({ drillType, runCount: 2 })))
  await pressButton(secondDevice.page, 'History')
  await expect(secondDevice.page.getByRole('button', { name: /Blake Drill/ })).toBeVisible()
  await pressButton(secondDevice.page, 'Back')
  await pressButton(secondDevice.page, 'Routines')
  await expect(secondDevice.page.getByRole('button', { name: /^Start Evening$/ })).toBeVisible()
})

test('a break shows the next drill, takes the made count, and offers the set with a lower par', async ({
  device, page
}) => {
  const setup = { repetitionCount: 2, parMs: 600, restMs: 1000, isParOnly: true, distance: 7 }
  const steps = ['Pair', 'One-Reload-One'].map(drillType => createStep(drillType, setup))
  const date = new Date(Date.now() - 45 * 86_400_000).toISOString()
  const earlierSession = buildSession({ drillType: 'Pair', mode: 'dry', date })
  await device.insertRecords({
    routines: [buildRoutine({ name: 'Evening', mode: 'dry', breakMs: 300_000, steps })],
    sessions: [earlierSession],
    runs: [buildRun({ ...setup, sessionId: earlierSession.id, timesMs: [], expectedShotCount: 2, parMs: 1000 })]
  })
  await pressButton(page, 'Routines')
  await pressButton(page, /^Start Evening$/)
  await pressButton(page, 'Decrease pars made')
  await expect(page.getByRole('heading', { name: 'One-Reload-One' })).toBeVisible()
  await expect(page.getByText('Par 0.40 s lower than in')).toBeVisible()
  await checkLayout(page, 'timer-routine-break')

  await pressButton(page, 'Again −0.1')
  const runs = (await waitForRuns(device, 5)).filter(run => run.sessionId !== earlierSession.id)
  expect(runs.map(run => [run.parMs, run.reportedParResult]))
    .toEqual([[600, 'made'], [600, 'missed'], [500, null], [500, null]])
})

test('a live routine waits for Start, and offers Next after the planned runs', async ({ device, page }) => {
  const steps = ['Draw', 'Pair'].map(drillType => createStep(drillType, { repetitionCount: 2 }))
  await device.insertRecords({ routines: [buildRoutine({ name: 'Saturday', mode: 'live', steps })] })
  await device.setScript({ clapTimesMs: [500] })
  const timer = locateTimer(page)
  await pressButton(page, 'Routines')
  await pressButton(page, 'Start Saturday')
  for (const name of [/^Start Run 1 of 2/, /^Start Run 2 of 2/, /^Next Pair/]) await timer.getButton(name).click()

  await expect(page.getByText('Drill 2 of 2')).toBeVisible()
  await expect(timer.startButton).toContainText('Run 1 of 2')
})
