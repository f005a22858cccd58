import ImageResizer from '@bam.tech/react-native-image-resizer'

const ROTATION_DEGREES = 0
const DEFAULT_OUTPUT_DIRECTORY = null
const KEEPS_METADATA = false

export const imageResizer = {
  async resizeImage (sourceUri, { maxEdgePx, quality }) {
    const qualityPercent = Math.round(quality * 100)
    const { uri, width, height } = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      qualityPercent,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true }
    )
    return { uri, width, height }
  }
}
