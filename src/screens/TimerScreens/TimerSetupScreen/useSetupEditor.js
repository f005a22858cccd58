import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSession } from '../../../store/sessions/index.js'
import { showToast } from '../../../ui/index.js'

/**
 * Returns `[setup, changeSetup]`. `setup` is updated optimistically, so that consecutive stepper taps accumulate. If
 * the save fails, it reverts to the stored value.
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
