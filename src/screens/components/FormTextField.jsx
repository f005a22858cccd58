import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ChipRow, TextField } from '../../ui/index.js'

const MAX_SUGGESTION_COUNT = 16

const toSearchKey = text => text.trim().toLowerCase()

/** A text field of a `useRecordForm` form. Typing narrows `suggestions`; `onSuggestionPress(text)` follows a choice. */
export function FormTextField ({ control, name, label, suggestions = [], onSuggestionPress, ...textFieldProps }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const searchKey = toSearchKey(field.value)
  const selectedSuggestion = suggestions.find(text => toSearchKey(text) === searchKey)
  const matches = selectedSuggestion ? suggestions : suggestions.filter(text => toSearchKey(text).includes(searchKey))

  function handleSuggestion (text) {
    field.onChange(text)
    onSuggestionPress?.(text)
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...textFieldProps}
      />
      <ChipRow
        label={t('common.suggestions', { label })}
        options={matches.slice(0, MAX_SUGGESTION_COUNT).map(text => ({ value: text, label: text }))}
        value={selectedSuggestion}
        onChange={handleSuggestion}
      />
    </>
  )
}
