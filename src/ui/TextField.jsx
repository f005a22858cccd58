import { useState } from 'react'
import { TextInput } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'
import { Field } from './Field.jsx'
import { MAX_FONT_SCALES } from './Text.jsx'

/** A labelled text input. `variant="time"` shows digits at 64 pt. Other props, `ref` included, go to the TextInput. */
export function TextField ({
  label,
  isLabelHidden,
  hint,
  error,
  submitCount,
  action,
  variant = 'body',
  onFocus,
  onBlur,
  ...inputProps
}) {
  const theme = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error} submitCount={submitCount} action={action}>
      <TextInput
        aria-label={label}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        placeholderTextColor={theme.colors.secondary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          styles[variant],
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid
        ]}
        {...inputProps}
      />
    </Field>
  )
}

function createStyles ({ colors, radius, tapTarget, type, unit }) {
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const getFont = ({ fontFamily, fontSize }) => ({ fontFamily, fontSize })
  return {
    input: {
      width: '100%',
      minHeight: tapTarget,
      paddingHorizontal: unit * 1.75,
      paddingVertical: unit,
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: radius,
      outlineStyle: 'solid',
      outlineWidth: 0,
      backgroundColor: colors.card,
      color: colors.text
    },
    body: getFont(type.body),
    time: { ...getFont(type.time), textAlign: 'center' },
    // A native input grows with its text unless its height is fixed, and the caret would pass behind the keyboard.
    multiline: { height: tapTarget * 2.5, paddingVertical: unit * 1.5, textAlignVertical: 'top' },
    focused: { borderColor: colors.highlight },
    invalid: { borderColor: colors.danger }
  }
}
