import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSession } from '../../../store/sessions/index.js'
import { showToast } from '../../../ui/index.js'

/**
 * Returns `[setup, changeSetup]`. A change shows at once, so that quick taps on a stepper add up, and is saved in the
 * background. If that fails, the set-up returns to what is stored.
 */
export function useSetupEditor (session) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const storedSetupRef = useRef(session.setup)
  const [setup, setSetup] = useState(session.setup)

  async function changeSetup (changes) {
    setSetup(currentSetup => ({ ...currentSetup, ...changes }))
    try {
      await dispatch(updateSession(session.id, { setup: changes }))
      storedSetupRef.current = { ...storedSetupRef.current, ...changes }
    } catch {
      setSetup(storedSetupRef.current)
      showToast(t('common.errors.actionFailed'))
    }
  }

  return [setup, changeSetup]
}
