import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ChipRow, TextField } from '../../ui/index.js'

const MAX_SUGGESTION_COUNT = 16

const getSearchKey = text => text.trim().toLowerCase()

/** A text field of a `useRecordForm` form. The `suggestions` that match come first. */
export function FormTextField ({ control, name, label, suggestions = [], ...textFieldProps }) {
  const { t } = useTranslation()
  const { field, fieldState, formState } = useController({ control, name })
  const searchKey = getSearchKey(field.value)
  const selectedSuggestion = suggestions.find(text => getSearchKey(text) === searchKey)
  // A selection keeps the order, so that a tapped chip does not move.
  const matches = selectedSuggestion ? [] : suggestions.filter(text => getSearchKey(text).includes(searchKey))
  const orderedSuggestions = [...new Set([...matches, ...suggestions])]

  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        submitCount={formState.submitCount}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...textFieldProps}
      />
      <ChipRow
        label={t('common.suggestions', { label })}
        options={orderedSuggestions.slice(0, MAX_SUGGESTION_COUNT).map(text => ({ value: text, label: text }))}
        value={selectedSuggestion}
        onChange={field.onChange}
      />
    </>
  )
}
