import {
  buildFirearm,
  buildRun,
  buildSession,
  checkLayout,
  checkScreen,
  chooseFiles,
  createTargetPhoto,
  expect,
  fillField,
  getPicker,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'
import { locateTimer } from '../support/timerPage.js'

const createText = length => 'Wide Championship Warm-up With Movement, Bay '.repeat(100).slice(0, length - 1) + 'W'

async function insertLongestRecords (device) {
  const firearm = buildFirearm({ name: createText(40), caliber: createText(20), division: createText(30) })
  const session = buildSession({
    firearmId: firearm.id,
    drillType: createText(50),
    location: createText(80),
    notes: createText(4000)
  })
  const runs = [
    {
      timesMs: [100_010, 119_990],
      isStartEstimated: true,
      parMs: 60_000,
      expectedShotCount: 12,
      transitionShots: [2],
      score: { powerFactor: 'major', alpha: 99, noShoot: 1 }
    },
    { timesMs: [] },
    { timesMs: [900], status: 'aborted' }
  ].map((fields, index) => buildRun({ sessionId: session.id, beepAt: new Date(index * 1000).toISOString(), ...fields }))
  await device.insertRecords({ firearms: [firearm, buildFirearm({ archived: true })], sessions: [session], runs })
}

test('the screens of an empty log', async ({ page }) => {
  await checkScreen(page, 'home-empty', 'Add your first firearm')
  for (const [buttonName, visibleText] of [
    ['History', 'No sessions yet'],
    ['Firearms', 'No firearms yet'],
    ['New Session', 'Shot mode']
  ]) {
    await pressButton(page, buttonName)
    await checkScreen(page, `${buttonName.toLowerCase().replace(' ', '-')}-empty`, visibleText)
    await pressButton(page, 'Back')
  }
})

test('Settings and the Guide', async ({ page }) => {
  await pressButton(page, 'Settings')
  await checkScreen(page, 'settings', 'Beep volume')
  await pressButton(page, 'Show guide')
  await checkScreen(page, 'guide-start', 'Press Start')
  await pressButton(page, 'Next')
  await checkScreen(page, 'guide-beep', 'Wait for the beep')
  await pressButton(page, 'Next')
  await checkScreen(page, 'guide-shoot', 'Done')
})

test('Home, History and Firearms with the longest text', async ({ page, device }) => {
  await insertLongestRecords(device)
  await checkScreen(page, 'home-long', 'Best first shot')
  await pressButton(page, 'History')
  await checkScreen(page, 'history-long', '3 runs')
  await pressButton(page, /^Filters/)
  await getPicker(page, 'Firearm').selectOption({ label: 'No firearm' })
  await pressButton(page, 'Done')
  await checkScreen(page, 'history-no-match', 'Nothing matches')
  await pressButton(page, 'Back')

  await pressButton(page, 'Firearms')
  await checkScreen(page, 'firearms-long', 'Archived')
  await pressButton(page, /^Wide/)
  await pressButton(page, 'Delete')
  await checkScreen(page, 'firearm-in-use', 'Can’t delete')
  await pressButton(page, 'Cancel')
  await fillField(page, 'Name', createText(41))
  await pressButton(page, 'Save')
  await checkScreen(page, 'firearm-form', 'Use at most 40 characters.')
  await pressButton(page, 'Back')
  await checkScreen(page, 'discard-dialog', 'Discard your changes?')
})

test('New Session and the drills', async ({ page, device }) => {
  await insertLongestRecords(device)
  await pressButton(page, 'New Session')
  await checkScreen(page, 'new-session-long', 'Shot mode')
  await pressButton(page, /^Date:/)
  await checkScreen(page, 'date-dialog', 'Done')
  await pressButton(page, 'Done')
  await pressButton(page, 'Browse drills')
  await checkScreen(page, 'drills', 'Classic drills')
  await pressButton(page, 'Edit El Presidente')
  await checkScreen(page, 'drill-form', 'First shot after a reload')
})

test('Session Detail and its photos', async ({ page, device }) => {
  await insertLongestRecords(device)
  await openLastSession(page)
  await checkScreen(page, 'session-long', 'Run 1')
  const photo = await createTargetPhoto(page, { width: 600, height: 800 })
  await chooseFiles(page, 'Library', [photo, photo])
  await page.getByRole('img', { name: 'Photo 2' }).first().scrollIntoViewIfNeeded()
  await checkLayout(page, 'session-photos')
  await pressButton(page, 'Photo 2')
  await checkScreen(page, 'photo-viewer', 'Photo 2 of 2')
  await pressButton(page, 'Back')
  await pressButton(page, 'Delete session')
  await checkScreen(page, 'delete-dialog', 'Delete this session?')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Edit session')
  await checkScreen(page, 'edit-session', 'Location (optional)')
})

test('Run Detail, scoring and a typed run', async ({ page, device }) => {
  await insertLongestRecords(device)
  await openLastSession(page)
  await pressButton(page, /^Run 1/)
  await checkScreen(page, 'run-long', 'Shot 2')
  await pressButton(page, 'Add shot')
  await pressButton(page, 'Save')
  await checkScreen(page, 'shot-time-dialog', 'Enter a time from')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Edit score')
  await checkScreen(page, 'score', 'No-shoot')
  await pressButton(page, 'Back')
  await pressButton(page, 'Delete run')
  await checkScreen(page, 'undo-toast', 'Run 1 deleted')
  await pressButton(page, 'Type in a run')
  await pressButton(page, 'Save')
  await checkScreen(page, 'manual-run', 'Enter at least one time.')
})

test('Run Detail with a level envelope and a removed shot', async ({ page, device }) => {
  await device.updateSettings({ delayMinMs: 0, delayMaxMs: 0 })
  await device.setScript({ clapTimesMs: [1120, 1360, 1580, 1810, 2030, 2240] })
  await pressButton(page, /^Quick Start/)
  await pressButton(page, 'Start')
  await expect(page.getByRole('group', { name: 'Shots' })).toContainText('6')
  // Stop cuts the last 50 ms, so the test first waits for the result, which follows 1.5 s without a shot.
  await expect(locateTimer(page).time).toBeVisible()
  await pressButton(page, 'Stop')
  await pressButton(page, /· Run 1/)
  await checkScreen(page, 'run', 'Shot 6')
  await pressButton(page, 'Remove shot 2')
  await checkScreen(page, 'run-removed-shot', 'Removed shot')
})
