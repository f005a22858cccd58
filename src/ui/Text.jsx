import { Text as NativeText } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'

// The base font sizes are large, so the system font scale is capped at the values that fit a 360 pt screen.
export const MAX_FONT_SCALES = { body: 1.5, label: 1.5, title: 1.3, display: 1.15, time: 1, hero: 1 }

/** `variant` names an entry of theme.type and `color` an entry of theme.colors. `style` cannot change the font size. */
export function Text ({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const variantStyles = useStyles(createVariantStyles)
  const colorStyles = useStyles(createColorStyles)
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[colorStyles[color], align && { textAlign: align }, style, variantStyles[variant]]}
      {...textProps}
    />
  )
}

export function SectionTitle ({ children }) {
  const theme = useTheme()
  return <Text variant="title" role="heading" aria-level={2} style={{ marginTop: theme.unit }}>{children}</Text>
}

function createVariantStyles ({ type }) {
  return { ...type }
}

function createColorStyles ({ colors }) {
  return Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
}
