import { readBlob } from './blobs.js'

export const imageResizer = {
  async resizeImage (uri, { maxEdgePx, quality }) {
    // Decoding applies the EXIF orientation, and a canvas encodes no EXIF.
    const bitmap = await createImageBitmap(await readBlob(uri))
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height))
    const [width, height] = [bitmap.width, bitmap.height].map(edgePx => Math.max(1, Math.round(edgePx * scale)))
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    context.imageSmoothingQuality = 'high'
    context.drawImage(bitmap, 0, 0, width, height)
    bitmap.close()
    return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })), width, height }
  }
}
