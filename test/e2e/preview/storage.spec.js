import { expect, test } from '../support/index.js'

test.use({ deviceOptions: { isSignedIn: false } })

function executeBatch (page, batch) {
  return page.evaluate(async batch => {
    window.connection ??= await window.beepmarkDev.platform.sqlite.open('test.db')
    const errorMessage = await window.connection.executeBatch(batch).catch(error => error instanceof Error && error.message)
    return { errorMessage, rows: await window.connection.query('SELECT * FROM items WHERE id > ?', [0]) }
  }, batch)
}

const CREATE_TABLE = ['CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)', []]
const createInsert = (id, name) => ['INSERT INTO items VALUES (?, ?)', [id, name]]

test('SQLite rolls back a failed batch, keeps commits over a restart, and removes a database', async ({ device, page }) => {
  const rows = [{ id: 1, name: '🎯' }]
  await executeBatch(page, [CREATE_TABLE, createInsert(1, '🎯')])
  expect(await executeBatch(page, [createInsert(2, 'b'), createInsert(1, 'c')])).toEqual({ rows, errorMessage: expect.stringMatching('UNIQUE') })

  await device.configure({ isDiskFull: true })
  expect(await executeBatch(page, [createInsert(2, 'b')])).toEqual({ rows, errorMessage: expect.stringMatching('SQLITE_FULL') })
  await device.configure({ isDiskFull: false })
  await executeBatch(page, [createInsert(2, null)])

  await device.restartApp()
  expect(await executeBatch(page, [])).toEqual({ rows: [...rows, { id: 2, name: null }] })

  await device.restartApp()
  await page.evaluate(() => window.beepmarkDev.platform.sqlite.remove('test.db'))
  expect(await executeBatch(page, [CREATE_TABLE])).toEqual({ rows: [] })
})

test('files can be replaced, imported, listed and removed, and survive a restart', async ({ device, page }) => {
  await page.evaluate(async () => {
    const { files } = window.beepmarkDev.platform
    await files.writeBytes('photos/user/a.jpg', new Uint8Array([1, 2, 3]))
    await files.writeBytes('photos/user/a.jpg', new Uint8Array([4]))
    await files.importFile(await files.writeTemporaryFile('b.txt', 'é'), 'photos/user/b.txt')
  })
  await device.restartApp()

  expect(await page.evaluate(async () => {
    const { files } = window.beepmarkDev.platform
    const names = (await files.listFiles('photos/user')).sort()
    const bytes = [...await files.readBytes('photos/user/a.jpg')]
    const text = await (await fetch(await files.getUri('photos/user/b.txt'))).text()
    await files.remove('photos')
    await files.remove('photos/user/a.jpg')
    return { names, bytes, text, removedUri: await files.getUri('photos/user/b.txt'), removedNames: await files.listFiles('photos/user') }
  })).toEqual({ names: ['a.jpg', 'b.txt'], bytes: [4], text: 'é', removedUri: null, removedNames: [] })
})

test('a second tab says why it waits, and starts once the first is closed', async ({ device, page }) => {
  const secondTab = await device.context.newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeVisible()

  await page.close()
  await secondTab.waitForFunction(() => window.beepmarkDev?.isAppReady())
  await expect(secondTab.getByText('Beepmark is open in another tab')).toBeHidden()
})
