import {
  buildRun,
  buildSession,
  expect,
  fillField,
  getTile,
  getVisibleText,
  openLastSession,
  pressButton,
  test
} from '../support/index.js'

test('a render error shows the error screen, and the other screens remain usable', async ({ device, page }) => {
  const session = buildSession()
  await device.configure({ isAirplaneMode: true })
  await device.insertRecords({ sessions: [session], runs: [buildRun({ sessionId: session.id })] })
  // Only Run Detail iterates over ignoredSounds.
  await page.evaluate(() =>
    window.beepmarkDev.dispatch((dispatch, getState, { databaseManager }) =>
      databaseManager
        .getDatabase()
        .runTransaction(transaction => transaction.executeSql("UPDATE runs SET ignoredSounds = '{}'"))
    )
  )
  device.allowConsoleError(/not iterable/)

  await openLastSession(page)
  await pressButton(page, /^Run 1/)
  await expect(getVisibleText(page, 'This screen stopped working. Everything you saved is safe.')).toBeVisible()
  await pressButton(page, 'Back')
  await expect(getTile(page, 'Best first shot')).toContainText('1.20')
})

test('a form that fails to save on a full disk shows the cause and keeps its text', async ({ device, page }) => {
  await pressButton(page, 'New Session')
  await fillField(page, 'Drill', 'Doubles')
  await device.configure({ isDiskFull: true })
  await pressButton(page, 'Start')
  await expect(getVisibleText(page, 'That was not saved. Check that the phone has free storage')).toBeVisible()

  await device.configure({ isDiskFull: false })
  await pressButton(page, 'Start')
  await expect.poll(() => device.findRecords('session')).toMatchObject([{ drillType: 'Doubles' }])
})
