import { NativeModules } from 'react-native'

import { imageResizer } from './imageResizer.js'

describe('imageResizer', () => {
  it('requests a JPEG with a percentage quality, no enlargement and no EXIF', async () => {
    const { createResizedImage } = NativeModules.ImageResizer
    createResizedImage.mockResolvedValueOnce({
      uri: 'file:///cache/b.jpg',
      path: '/cache/b.jpg',
      size: 9,
      width: 2048,
      height: 1536
    })

    const image = await imageResizer.resizeImage('file:///tmp/a.jpg', { maxEdgePx: 2048, quality: 0.8 })

    const [uri, width, height, format, quality, mode, onlyScaleDown, , , keepMeta] = createResizedImage.mock.calls[0]
    expect({ uri, width, height, format, quality, mode, onlyScaleDown, keepMeta }).toEqual({
      uri: 'file:///tmp/a.jpg',
      width: 2048,
      height: 2048,
      format: 'JPEG',
      quality: 80,
      mode: 'contain',
      onlyScaleDown: true,
      keepMeta: false
    })
    expect(image).toEqual({ uri: 'file:///cache/b.jpg', width: 2048, height: 1536 })
  })

  it('rejects when the native module cannot write the file', async () => {
    NativeModules.ImageResizer.createResizedImage.mockRejectedValueOnce(new Error("Can't save the image."))

    await expect(imageResizer.resizeImage('file:///tmp/a.jpg', { maxEdgePx: 2048, quality: 0.8 }))
      .rejects.toThrow("Can't save the image.")
  })
})
