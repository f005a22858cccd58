import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { TextField } from './TextField.jsx'

/** Takes a typed integer; an empty field is 0. Saving a value in range calls `onDismiss`, then `onSubmit(value)`. */
export function IntegerDialog ({ title, initialValue, min, max, onSubmit, onDismiss }) {
  const { t } = useTranslation()
  const [text, setText] = useState(String(initialValue || ''))
  const [isErrorShown, setIsErrorShown] = useState(false)
  const value = Number(text)
  const isValid = Number.isInteger(value) && value >= min && value <= max

  function handleSave () {
    if (!isValid) return setIsErrorShown(true)
    onDismiss()
    onSubmit(value)
  }

  const actions = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={onDismiss} />
      <Button variant="primary" label={t('common.save')} onPress={handleSave} />
    </ButtonRow>
  )

  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      <TextField
        autoFocus
        isLabelHidden
        selectTextOnFocus
        variant="time"
        inputMode="numeric"
        label={title}
        value={text}
        error={isErrorShown && !isValid && t('setup.integerRange', { min, max })}
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  )
}
