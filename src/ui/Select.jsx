import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Button } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { Field } from './Field.jsx'
import { ValueBox } from './ValueBox.jsx'

/** The system picker for `options` (`[{ value, label }]`). Values are compared with ===, and may be null. */
export function Select ({ label, isLabelHidden, options, value, action, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isWheelOpen, setIsWheelOpen] = useState(false)
  const selectedIndex = Math.max(0, options.findIndex(option => option.value === value))
  const text = options[selectedIndex].label

  // iOS renders an inline wheel, shown in a dialog. Elsewhere the picker is a transparent overlay that opens its own
  // list.
  const hasWheel = Platform.OS === 'ios'
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={index => onChange(options[index].value)}
      itemStyle={styles.wheelItem}
      style={hasWheel ? undefined : styles.overlay}
    >
      {options.map((option, index) => (
        <Picker.Item
          key={index}
          label={option.label}
          value={String(index)}
          color={styles.listItem.color}
          style={styles.listItem}
        />
      ))}
    </Picker>
  )

  return (
    <Field label={isLabelHidden ? null : label} action={action}>
      {hasWheel ? (
        <ValueBox text={text} icon="menu-down" aria-label={`${label}: ${text}`} onPress={() => setIsWheelOpen(true)} />
      ) : (
        <View>
          <ValueBox text={text} icon="menu-down" />
          {picker}
        </View>
      )}
      {isWheelOpen && (
        <Dialog
          title={label}
          onDismiss={() => setIsWheelOpen(false)}
          actions={<Button variant="primary" label={t('common.done')} onPress={() => setIsWheelOpen(false)} />}
        >
          {picker}
        </Dialog>
      )}
    </Field>
  )
}

function createStyles ({ colors, type }) {
  const listItem = { fontSize: type.title.fontSize, color: colors.text, backgroundColor: colors.card }
  return {
    listItem,
    // Screen readers skip a view whose opacity is 0.
    overlay: { ...listItem, position: 'absolute', width: '100%', height: '100%', opacity: 0.011, color: 'transparent' },
    wheelItem: { fontFamily: type.label.fontFamily, fontSize: type.title.fontSize, color: colors.text }
  }
}
