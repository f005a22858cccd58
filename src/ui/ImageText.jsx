import { Text as NativeText } from 'react-native'

/**
 * Text that is part of a generated image, where the image's size sets the font size and the system font scale does not
 * apply.
 */
export function ImageText ({ fontFamily, fontSize, color, ...textProps }) {
  return (
    <NativeText
      allowFontScaling={false}
      style={{ fontFamily, fontSize, lineHeight: fontSize * 1.25, color }}
      {...textProps}
    />
  )
}
