import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

// Runs in the page.
async function drawSideBySide (dataUrls) {
  const gapPx = 16
  const bitmaps = await Promise.all(dataUrls.map(async url => createImageBitmap(await (await fetch(url)).blob())))
  const canvas = document.createElement('canvas')
  canvas.width = bitmaps.reduce((width, bitmap) => width + bitmap.width + gapPx, gapPx)
  canvas.height = Math.max(...bitmaps.map(bitmap => bitmap.height)) + 2 * gapPx
  const context = canvas.getContext('2d')
  context.fillStyle = 'gray'
  context.fillRect(0, 0, canvas.width, canvas.height)
  for (const bitmap of bitmaps) {
    context.drawImage(bitmap, gapPx, gapPx)
    context.translate(bitmap.width + gapPx, 0)
  }
  return canvas.toDataURL()
}

/** Writes the PNG buffers `screenshots` side by side into one file. */
export async function writeCombinedScreenshot (page, screenshots, { directory, name }) {
  const dataUrl = await page.evaluate(
    drawSideBySide,
    screenshots.map(png => `data:image/png;base64,${png.toString('base64')}`)
  )
  await mkdir(directory, { recursive: true })
  await writeFile(join(directory, `${name.replace(/[^\w-]+/g, '-')}.png`), dataUrl.split(',')[1], 'base64')
}
