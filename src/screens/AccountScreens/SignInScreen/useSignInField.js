import { useState } from 'react'

import { useAccountAction } from '../../hooks/useAccountAction.js'

/**
 * The props of a sign-in step's one field and its button. Invalid input and a failed request both show beside the
 * field.
 */
export function useSignInField ({ schema, invalidMessage, onSubmit }) {
  const [text, setText] = useState('')
  const [isInvalid, setIsInvalid] = useState(false)

  const { runAction, isPending, errorMessage, clearError } = useAccountAction(async () => {
    const { success, data } = schema.safeParse(text)
    setIsInvalid(!success)
    if (success) await onSubmit(data)
  })

  function handleChangeText (nextText) {
    setText(nextText)
    setIsInvalid(false)
    clearError()
  }

  return {
    fieldProps: {
      value: text,
      error: isInvalid ? invalidMessage : errorMessage,
      onChangeText: handleChangeText,
      onSubmitEditing: runAction
    },
    buttonProps: { isLoading: isPending, onPress: runAction }
  }
}
