import { NativeModules, PixelRatio, Platform } from 'react-native'

import { viewCapture } from './viewCapture.js'

const VIEW_TAG = 42

describe('viewCapture', () => {
  it('produces a PNG of the requested pixel size at a file URI on a 3x screen', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3)
    const { captureRef } = NativeModules.RNViewShot
    captureRef.mockResolvedValueOnce(Platform.select({ ios: '/tmp/card.png', android: 'file:///tmp/card.png' }))

    const uri = await viewCapture.capturePng({ current: VIEW_TAG }, { widthPx: 1080, heightPx: 1920 })

    const expectedSize = Platform.select({ ios: { width: 360, height: 640 }, android: { width: 1080, height: 1920 } })
    expect(captureRef).toHaveBeenCalledWith(
      VIEW_TAG,
      expect.objectContaining({ format: 'png', result: 'tmpfile', ...expectedSize })
    )
    expect(uri).toBe('file:///tmp/card.png')
  })
})
