import { useNavigation } from '@react-navigation/native'
import { memo, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { selectPendingSaves } from '../../../../store/timer/index.js'
import { Button, ButtonRow } from '../../../../ui/index.js'
import { useRunDeletion } from '../../../hooks/useRunDeletion.js'
import { useDeferredSelector } from '../useDeferredSelector.js'

export const SessionActions = memo(function SessionActions ({ sessionId, lastRun }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const handleDelete = useRunDeletion()
  // While the run on display is not in the list, `lastRun` is an earlier one.
  const selectHasPendingSave = useCallback(
    state => selectPendingSaves(state).some(save => save.session.id === sessionId),
    [sessionId]
  )
  const hasPendingSave = useDeferredSelector(selectHasPendingSave)
  return (
    <ButtonRow>
      <Button
        label={t('timer.deleteLastRun')}
        disabled={!lastRun || hasPendingSave}
        onPress={() => handleDelete(lastRun)}
      />
      <Button label={t('timer.endSession')} onPress={() => navigation.popTo('SessionDetail', { sessionId })} />
    </ButtonRow>
  )
})
