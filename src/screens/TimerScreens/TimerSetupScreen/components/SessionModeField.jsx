import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { changeSessionMode, discardProvisionalSession } from '../../../../store/sessions/index.js'
import { Field } from '../../../../ui/index.js'
import { ModeControl } from '../../../components/SessionFields.jsx'
import { useAction } from '../../../hooks/useAction.js'

/** Changes the mode of subsequent runs. If the session has runs, it calls `onSessionChange(id)` with a new session. */
export function SessionModeField ({ session, onSessionChange }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [previousSessionId, setPreviousSessionId] = useState(null)

  const [handleChange] = useAction(async mode => {
    if (mode === session.mode) return
    const sessionId = previousSessionId ?? (await dispatch(changeSessionMode(session, mode))).id
    if (sessionId === session.id) return
    onSessionChange(sessionId)
    setPreviousSessionId(previousSessionId ? null : session.id)
    if (previousSessionId) await dispatch(discardProvisionalSession())
  })

  return (
    <Field hint={previousSessionId && t('setup.modeChanged')}>
      <ModeControl isLabelHidden value={session.mode} onChange={handleChange} />
    </Field>
  )
}
