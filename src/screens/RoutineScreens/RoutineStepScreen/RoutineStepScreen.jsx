import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, ButtonRow, Screen, SectionTitle } from '../../../ui/index.js'
import {
  DistanceFields,
  ParFields,
  RepetitionCountFields,
  RestFields,
  ShotLimitFields,
  ShotModeField
} from '../../components/SetupFields.jsx'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.jsx'

/** Edits the set-up of one step of the routine form, to which it returns the parameter `stepEdit`. */
export function RoutineStepScreen ({ navigation, route: { params: { step, mode } } }) {
  const { t } = useTranslation()
  const [setup, setSetup] = useState(step.setup)
  const { leaveScreen, discardDialog } = useLeaveGuard(setup !== step.setup)
  const fieldProps = { setup, onChange: changes => setSetup({ ...setup, ...changes }) }

  function submitSetup (newSetup) {
    const stepEdit = { id: step.id, setup: newSetup }
    leaveScreen(() => navigation.popTo('RoutineForm', { stepEdit }, { merge: true }))
  }

  const footer = (
    <ButtonRow>
      <Button variant="danger" label={t('routines.removeStep')} onPress={() => submitSetup(null)} />
      <Button variant="primary" label={t('common.done')} onPress={() => submitSetup(setup)} />
    </ButtonRow>
  )

  return (
    <Screen title={step.drillType} footer={footer}>
      <ParFields {...fieldProps} />
      <RepetitionCountFields {...fieldProps} />
      {mode === 'dry' && <RestFields {...fieldProps} />}
      <SectionTitle>{t('setup.more')}</SectionTitle>
      <ShotModeField isLabelHidden {...fieldProps} />
      <DistanceFields {...fieldProps} />
      <View><ShotLimitFields {...fieldProps} /></View>
      {discardDialog}
    </Screen>
  )
}
