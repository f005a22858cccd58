import { readFile } from 'node:fs/promises'
import { checkLayout, expect, test } from '../support/index.js'

test.use({ deviceOptions: { isSignedIn: false } })

test('a captured view is rasterized at the requested size in the app font, shared and saved', async ({ page }) => {
  const { textWidth, inkWidth } = await page.evaluate(async () => {
    const view = Object.assign(document.createElement('div'), { style: 'flex: none; width: 270px; height: 480px' })
    view.innerHTML =
      '<svg width="270" height="480">' +
      '<text y="40" font-family="RobotoCondensed-Bold" font-size="40">HHHHHHHH</text></svg>'
    document.body.append(view)
    const textWidth = view.querySelector('text').getComputedTextLength()
    window.cardUri = await window.beepmarkDev.platform.viewCapture.capturePng(
      { current: view },
      { widthPx: 1080, heightPx: 1920 }
    )
    view.remove()
    const context = new OffscreenCanvas(1080, 1920).getContext('2d')
    context.drawImage(await createImageBitmap(await (await fetch(window.cardUri)).blob()), 0, 0)
    return { textWidth, inkWidth: context.getImageData(0, 100, 1080, 1).data.findLastIndex(value => value > 0) / 4 }
  })
  expect(inkWidth / (4 * textWidth)).toBeCloseTo(1, 1)

  const shareCard = () => page.evaluate(() => {
    return window.beepmarkDev.platform.shareSheet.shareFile({
      uri: window.cardUri,
      mimeType: 'image/png',
      fileName: 'card.png'
    })
  })
  const sheet = page.getByRole('dialog', { name: 'Share sheet' })
  const dismissedResult = shareCard()
  await expect(sheet.getByRole('img', { name: 'card.png' })).toBeVisible()
  await checkLayout(page, 'share-sheet')
  await sheet.getByRole('button', { name: 'Close' }).click()
  expect(await dismissedResult).toBe(false)

  const [isShared, sharedFile] = await Promise.all([
    shareCard(),
    page.waitForEvent('download'),
    sheet.getByRole('link').click()
  ])
  const png = await readFile(await sharedFile.path())
  expect({ isShared, width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    isShared: true,
    width: 1080,
    height: 1920
  })

  const [savedFile] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(() => window.beepmarkDev.platform.cameraRoll.saveImage(window.cardUri))
  ])
  expect(savedFile.suggestedFilename()).toBe('beepmark.png')
})

test('the image picker respects its limit, and the resizer shrinks to JPEG but never enlarges', async ({ page }) => {
  const file = { name: 'target.png', mimeType: 'image/png', buffer: await page.screenshot() }
  const fileChooserPromise = page.waitForEvent('filechooser')
  const resultPromise = page.evaluate(async () => {
    const { imagePicker, imageResizer } = window.beepmarkDev.platform
    const images = await imagePicker.pickImages({ source: 'library', limit: 2 })
    return Promise.all(images.map(async (image, index) => {
      const { uri, width, height } = await imageResizer.resizeImage(image.uri, {
        maxEdgePx: [422, 2048][index],
        quality: 0.8
      })
      return [width, height, (await fetch(uri)).headers.get('Content-Type')]
    }))
  })
  await (await fileChooserPromise).setFiles([file, file, file])

  expect(await resultPromise).toEqual([[195, 422, 'image/jpeg'], [390, 844, 'image/jpeg']])
})
