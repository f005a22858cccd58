import { CommonActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { changeSessionMode, discardProvisionalSession } from '../../../../store/sessions/index.js'
import { Field } from '../../../../ui/index.js'
import { ModeControl } from '../../../components/SessionFields.jsx'
import { useAction } from '../../../hooks/useAction.js'

/** Changes the mode of the runs to come. After the first run, that moves this screen and the Timer to a new session. */
export function SessionModeField ({ session }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [initialSessionId] = useState(session.id)
  const isNewSession = session.id !== initialSessionId

  function showSession (sessionId) {
    const timerRoute = navigation.getState().routes.at(-2)
    navigation.dispatch({ ...CommonActions.setParams({ sessionId }), source: timerRoute.key })
    navigation.setParams({ sessionId })
  }

  const [handleChange] = useAction(async mode => {
    if (mode === session.mode) return
    if (!isNewSession) return showSession((await dispatch(changeSessionMode(session, mode))).id)
    showSession(initialSessionId)
    await dispatch(discardProvisionalSession())
  })

  return (
    <Field hint={isNewSession && t('setup.modeChanged')}>
      <ModeControl isLabelHidden value={session.mode} onChange={handleChange} />
    </Field>
  )
}
