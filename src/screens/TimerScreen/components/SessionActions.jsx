import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPendingSaves } from '../../../store/timer/index.js'
import { Button, ButtonRow } from '../../../ui/index.js'
import { useRunDeletion } from '../../components/useRunDeletion.js'

export const SessionActions = memo(function SessionActions ({ sessionId, lastRun }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const handleDelete = useRunDeletion()
  // While the run on display is not in the list, `lastRun` is an earlier one.
  const hasPendingSave = useSelector(state => selectPendingSaves(state).some(save => save.session.id === sessionId))
  return (
    <ButtonRow>
      <Button label={t('timer.deleteLastRun')} disabled={!lastRun || hasPendingSave} onPress={() => handleDelete(lastRun)} />
      <Button label={t('timer.endSession')} onPress={() => navigation.popTo('SessionDetail', { sessionId })} />
    </ButtonRow>
  )
})
