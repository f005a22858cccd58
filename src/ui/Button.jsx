import { Children } from 'react'
import { ActivityIndicator, View, useWindowDimensions } from 'react-native'

import { useIsShortScreen, useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger', disabled: 'secondary' }

/**
 * `variant` is 'primary' (the screen's one main action, which belongs in the footer), 'secondary' or 'danger'.
 * `isLarge` gives the tall button of Home and the Timer, which can carry a one-line `caption`.
 */
export function Button ({
  label,
  caption,
  icon,
  variant = 'secondary',
  isLarge,
  isLoading,
  disabled,
  style,
  ...touchableProps
}) {
  const theme = useTheme()
  const styles = useStyles(createStyles)
  const isShortScreen = useIsShortScreen()
  const appearance = disabled ? 'disabled' : variant
  const color = CONTENT_COLORS[appearance]
  // With a large system font, the icon would break a word in a half-width button.
  const isIconShown = useWindowDimensions().fontScale < 1.2 && Boolean(icon)

  return (
    <Touchable
      testID={variant === 'primary' ? 'primary-action' : undefined}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[appearance],
        isLarge && styles.large,
        isLarge && !isShortScreen && styles.largePadding,
        style
      ]}
      {...touchableProps}
    >
      <View style={styles.labelRow}>
        {isLoading ? (
          <ActivityIndicator color={theme.colors[color]} aria-hidden />
        ) : (
          isIconShown && <Icon name={icon} color={color} />
        )}
        <Text variant={isLarge ? 'display' : 'label'} color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {Boolean(caption) && (
        <Text color={color} align="center" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Touchable>
  )
}

export function IconButton ({ icon, label, color, isFilled, disabled, ...touchableProps }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.iconButton, isFilled && styles[disabled ? 'disabled' : 'secondary']]}
      {...touchableProps}
    >
      <Icon name={icon} color={disabled ? 'outline' : color} size="large" />
    </Touchable>
  )
}

/** Lays controls out side by side at equal width and height. */
export function ButtonRow ({ children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => <View key={child.key} style={styles.cell}>{child}</View>)}
    </View>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    button: {
      width: '100%',
      justifyContent: 'center',
      borderRadius: radius,
      paddingHorizontal: unit,
      paddingVertical: unit / 2
    },
    iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.button },
    danger: { backgroundColor: colors.button },
    disabled: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.divider },
    large: { paddingHorizontal: unit * 2, paddingVertical: unit },
    largePadding: { paddingVertical: unit * 2.5 },
    labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: unit },
    label: { flexShrink: 1 },
    row: { flexDirection: 'row', gap: unit },
    cell: { flex: 1, flexDirection: 'row' }
  }
}
