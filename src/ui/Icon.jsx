import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles/index.js'

const SIZE_SCALES = { normal: 1, large: 1.25, extraLarge: 3 }

/** A Material Design icon. It is decorative unless it has a `label`. */
export function Icon ({ name, color = 'text', size = 'normal', label }) {
  const theme = useTheme()
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true }
  return (
    <MaterialDesignIcons
      name={name}
      color={theme.colors[color]}
      size={theme.iconSize * SIZE_SCALES[size]}
      {...accessibilityProps}
    />
  )
}
