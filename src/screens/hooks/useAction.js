import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '../../ui/index.js'

/**
 * Wraps the async handler of a control. Returns `[runAction, isPending]`: a second tap is ignored while the handler
 * runs, and a rejection shows `getErrorMessage(error)`, or the message for a failed save if that returns nothing.
 */
export function useAction (handler, getErrorMessage) {
  const { t } = useTranslation()
  const isPendingRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  async function runAction (...parameters) {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    try {
      await handler(...parameters)
    } catch (error) {
      showToast(getErrorMessage?.(error) || t('common.errors.actionFailed'))
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
