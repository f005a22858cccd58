import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { preloadTimer } from '../../store/timer/index.js'
import { showToast } from '../../ui/index.js'
import { useAction } from './useAction.js'

/** Returns a function that dispatches a `startRoutine` or `resumeRoutine` thunk and opens the Timer on its session. */
export function useRoutineStart () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  const [openRoutine] = useAction(async thunk => {
    const session = await dispatch(thunk)
    if (!session) return showToast(t('routines.alreadyFinished'))
    await dispatch(preloadTimer(session.id))
    const params = { sessionId: session.id, shouldStart: session.mode === 'dry' }
    navigation.reset({ routes: [{ name: 'Home' }, { name: 'Timer', params }] })
  })
  return openRoutine
}
