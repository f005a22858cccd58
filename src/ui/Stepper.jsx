import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'

import { useStyles } from '../styles/index.js'
import { clampNumber } from '../tools/numbers.js'
import { IconButton } from './Button.jsx'
import { IntegerDialog } from './IntegerDialog.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

/** With `canType`, a tap on the value opens a dialog in which to type it. */
export function Stepper ({ label, value, min, max, step = 1, formatValue = String, canType, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const stepValue = direction => onChange(clampNumber(value + direction * step, min, max))
  // With a large system font, a word such as "Repetitions" does not fit beside the buttons.
  const isLabelAbove = useWindowDimensions().fontScale > 1
  const valueText = (
    <Text variant="title" align="center" aria-live="polite" style={styles.value}>{formatValue(value)}</Text>
  )

  return (
    <View role="group" aria-label={label} style={[styles.row, isLabelAbove && styles.wrappingRow]}>
      <Text variant="label" style={isLabelAbove ? styles.fullWidthLabel : styles.label}>{label}</Text>
      <IconButton
        isFilled
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      {canType ? (
        <Touchable
          aria-label={`${label}: ${formatValue(value)}`}
          onPress={() => setIsDialogOpen(true)}
          style={styles.valueButton}
        >
          {valueText}
        </Touchable>
      ) : valueText}
      <IconButton
        isFilled
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
      {isDialogOpen && (
        <IntegerDialog
          title={label}
          initialValue={value}
          min={min}
          max={max}
          onSubmit={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
    fullWidthLabel: { width: '100%' },
    label: { flex: 1, paddingRight: unit },
    valueButton: {
      justifyContent: 'center',
      marginHorizontal: unit / 4,
      borderRadius: radius,
      backgroundColor: colors.card
    },
    value: { minWidth: unit * 10, paddingHorizontal: unit / 2 }
  }
}
