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

test('records and files persist across a restart, and a full disk rejects both', async ({ device, page }) => {
  const writeFile = byte =>
    page.evaluate(byte => window.beepmarkDev.platform.files.writeBytes('test/a.bin', Uint8Array.of(byte)), byte)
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

test('a restart in the middle of a transaction leaves none of its writes', async ({ device, page }) => {
  await page.evaluate(async () => {
    const numbers = 'WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers)'
    const connection = await window.beepmarkDev.platform.sqlite.open('test.db')
    // A small page cache spills the uncommitted update to the file.
    await connection.query('PRAGMA cache_size = 1')
    await connection.executeBatch([
      [`CREATE TABLE items AS ${numbers} SELECT 0 AS isUpdated, zeroblob(1000) FROM numbers LIMIT 200`]
    ])
    await connection.executeBatch([['BEGIN'], ['UPDATE items SET isUpdated = 1']])
  })
  await device.restartApp()

  expect(await page.evaluate(async () => {
    const connection = await window.beepmarkDev.platform.sqlite.open('test.db')
    return connection.query('SELECT count(*) AS rowCount, sum(isUpdated) AS updatedCount FROM items')
  })).toEqual([{ rowCount: 200, updatedCount: 0 }])
})

test('a second tab shows a notice, and starts once the first is closed', async ({ device, page }) => {
  const secondTab = await device.context.newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeVisible()

  await page.close()
  await expect(secondTab.getByRole('button', { name: /Quick Start/ })).toBeVisible()
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeHidden()
})
