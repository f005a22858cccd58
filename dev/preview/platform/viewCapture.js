import { toBlob } from 'html-to-image'
import { createEmbeddedFontCss } from '../fonts.js'

// The browser build of react-native-view-shot enlarges a screen-sized bitmap; this rasterizes at the requested size.
export const viewCapture = {
  async capturePng (viewRef, { widthPx, heightPx }) {
    const fontEmbedCSS = await createEmbeddedFontCss()
    return URL.createObjectURL(
      await toBlob(viewRef.current, { canvasWidth: widthPx, canvasHeight: heightPx, pixelRatio: 1, fontEmbedCSS })
    )
  }
}
