import { readFile } from 'node:fs/promises'

import { buildFirearm, expect, openLastSession, pressButton, test } from '../support/index.js'
import { insertSessions, openShareCard } from '../support/statsPage.js'

const BLACK = [0, 0, 0, 255]
const ACCENT = [255, 214, 10, 255]

/** Decodes the file that `startDownload` downloads: its format, its size and the colors of two opposite corners. */
async function inspectDownloadedImage (page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()])
  const bytes = await readFile(await download.path())
  const image = await page.evaluate(async base64 => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), character => character.charCodeAt(0))])
    )
    const { width, height } = bitmap
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
    context.drawImage(bitmap, 0, 0)
    return {
      width,
      height,
      cornerColors: [
        [0, 0],
        [width - 1, height - 1]
      ].map(([x, y]) => [...context.getImageData(x, y, 1, 1).data])
    }
  }, bytes.toString('base64'))
  return { format: bytes.toString('latin1', 1, 4), ...image }
}

const EXPECTED_IMAGE = { format: 'PNG', width: 1080, height: 1920, cornerColors: [BLACK, ACCENT] }

test('acceptance 11: Share previews the card and opens the share sheet', async ({ page, device }) => {
  const firearm = buildFirearm()
  const privateFields = { location: 'Secret range', notes: 'Secret note' }
  await insertSessions(
    device,
    [{ firearmId: firearm.id, ...privateFields, runs: [[1080, 1300], [1340, 1530], []] }],
    [firearm]
  )
  await openLastSession(page)
  await expect.poll(() => device.queryDatabase('SELECT id FROM outbox')).toEqual([])
  await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible()
  await pressButton(page, 'Share')

  const card = page.getByTestId('share-card')
  for (const text of [
    'Bill Drill',
    'Test Pistol',
    'Live fire',
    'Best first shot1.08',
    'Runs2',
    'Avg first shot1.21',
    'Best split0.19',
    'Beepmark'
  ]) {
    await expect(card).toContainText(text)
  }
  await expect(card).toHaveAccessibleName(/Bill Drill, Test Pistol, .* Best first shot 1\.08/)
  expect(await card.evaluate(element => element.outerHTML)).not.toContain('Secret')

  await pressButton(page, 'Share')
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' })
  expect(await inspectDownloadedImage(page, () => shareSheet.getByRole('link', { name: 'Download' }).click())).toEqual(
    EXPECTED_IMAGE
  )
})

test('Save to photos reports a denial, then saves offline with markup escaped', async ({ openDevice }) => {
  const device = await openDevice({
    deviceScaleFactor: 2.625,
    conditions: { isPhotoAccessDenied: true, isAirplaneMode: true }
  })
  const { page } = device
  const drillType = '<b>Smith & "Wesson"</b> 🎯 {{x}}'
  await insertSessions(device, [{ drillType, runs: [{ timesMs: [1080], isStartEstimated: true }] }])
  await openShareCard(page)
  await expect(page.getByTestId('share-card')).toContainText(drillType)
  await expect(page.getByTestId('share-card')).toContainText('≈1.08')

  await pressButton(page, 'Save to photos')
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible()
  await pressButton(page, 'Cancel')

  await device.configure({ isPhotoAccessDenied: false })
  expect(await inspectDownloadedImage(page, () => pressButton(page, 'Save to photos'))).toEqual(EXPECTED_IMAGE)
  await expect(page.getByText('Card saved to your photos')).toBeVisible()
})
