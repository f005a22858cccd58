import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { convertPathToUri } from './fileSystem.js'

export const viewCapture = {
  // Android takes pixels and returns a URI; iOS takes points and returns a path.
  async capturePng (viewRef, { widthPx, heightPx }) {
    const isIos = Platform.OS === 'ios'
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1
    const location = await captureRef(viewRef, {
      format: 'png',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit
    })
    return isIos ? convertPathToUri(location) : location
  }
}
