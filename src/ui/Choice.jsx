import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Field } from './Field.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

/** One selectable option. `role` is 'radio' or 'checkbox'. */
export function Chip ({ label, isSelected = false, role = 'radio', style, ...touchableProps }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'onAccent' : 'text'
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {isSelected && <Icon name="check" color={color} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

function OptionChips ({ options, value, onChange, chipStyle }) {
  return options.map(option => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      style={chipStyle}
    />
  ))
}

/** Two or three `options` (`[{ value, label }]`) side by side. */
export function SegmentedControl ({ label, isLabelHidden, ...optionProps }) {
  const styles = useStyles(createStyles)
  return (
    <Field label={isLabelHidden ? null : label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        <OptionChips chipStyle={styles.segment} {...optionProps} />
      </View>
    </Field>
  )
}

/** Any number of `options` in one row that scrolls sideways, out to the edges of the screen. */
export function ChipRow ({ label, ...optionProps }) {
  const styles = useStyles(createStyles)
  if (optionProps.options.length === 0) return null
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={[styles.row, styles.scrollContent]}>
        <OptionChips {...optionProps} />
      </View>
    </ScrollView>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: unit / 2,
      paddingHorizontal: unit * 2,
      borderRadius: radius,
      backgroundColor: colors.button
    },
    selected: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
    segment: { flex: 1, paddingHorizontal: unit / 2 },
    row: { flexDirection: 'row', gap: unit },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -unit * 2 },
    scrollContent: { paddingHorizontal: unit * 2 }
  }
}
