import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePlatform } from '../platformContext.js'
import { useTheme } from '../styles/index.js'
import { formatDate, formatDateTime } from '../tools/dates.js'
import { Button } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { Field } from './Field.jsx'
import { ValueBox } from './ValueBox.jsx'

/** Edits the ISO timestamp `value`. `mode` is 'date' or 'datetime'. */
export function DateField ({ label, value, mode = 'datetime', error, submitCount, onChange }) {
  const { t } = useTranslation()
  const { components: { DatePicker }, locale } = usePlatform()
  const theme = useTheme()
  const [isOpen, setIsOpen] = useState(false)
  const text = mode === 'date' ? formatDate(value) : formatDateTime(value, locale)
  const closeDialog = () => setIsOpen(false)

  return (
    <Field label={label} error={error} submitCount={submitCount}>
      <ValueBox text={text} icon="calendar-outline" aria-label={`${label}: ${text}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={label}
          onDismiss={closeDialog}
          actions={<Button variant="primary" label={t('common.done')} onPress={closeDialog} />}
        >
          <View style={PICKER_STYLE}>
            <DatePicker
              date={new Date(value)}
              mode={mode}
              theme={theme.name}
              onDateChange={date => onChange(date.toISOString())}
            />
          </View>
        </Dialog>
      )}
    </Field>
  )
}

const PICKER_STYLE = { alignItems: 'center' }
