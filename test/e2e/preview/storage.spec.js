import { fileURLToPath } from 'node:url'
import { contractCases } from '../../contracts/index.js'
import { buildFirearm, expect, test } from '../support/index.js'

test('the stand-ins pass the platform contract', async ({ openDevice }) => {
  const { page, allowConsoleError } = await openDevice({ isSignedIn: false })
  // One case reads a temporary file after it has been moved.
  allowConsoleError(/ERR_FILE_NOT_FOUND/)
  await page.route('**/contracts/*.js', route => route.fulfill({
    path: fileURLToPath(new URL(`../..${new URL(route.request().url()).pathname}`, import.meta.url))
  }))

  for (const [index, { title }] of contractCases.entries()) {
    await test.step(title, () => page.evaluate(async ({ moduleUrl, index }) => {
      await (await import(moduleUrl)).contractCases[index].run(window.beepmarkDev.platform)
    }, { moduleUrl: '/contracts/index.js', index }))
  }
})

test('records and files survive a restart, and a full disk rejects both', async ({ device, page }) => {
  const writeFile = byte => page.evaluate(byte => window.beepmarkDev.platform.files.writeBytes('test/a.bin', Uint8Array.of(byte)), byte)
  await device.insertRecords({ firearms: [buildFirearm({ name: 'Stored' })] })
  await writeFile(1)

  await device.configure({ isDiskFull: true })
  await expect(device.insertRecords({ firearms: [buildFirearm()] })).rejects.toThrow('SQLITE_FULL')
  await expect(writeFile(2)).rejects.toThrow('ENOSPC')
  await device.configure({ isDiskFull: false })
  await device.restartApp()

  expect(await device.findRecords('firearm')).toMatchObject([{ name: 'Stored' }])
  expect(await page.evaluate(() => window.beepmarkDev.platform.files.readBytes('test/a.bin'))).toEqual(Uint8Array.of(1))
})

test('a second tab says why it waits, and starts once the first is closed', async ({ device, page }) => {
  const secondTab = await device.context.newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeVisible()

  await page.close()
  await expect(secondTab.getByRole('button', { name: /Quick Start/ })).toBeVisible()
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeHidden()
})
