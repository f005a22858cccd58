import { LIMITS } from '@beepmark/protocol'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { createStepSetup } from '../../../../domain/routines.js'
import { usePlatform } from '../../../../platformContext.js'
import { loadRememberedFields } from '../../../../store/sessions/index.js'
import { useStyles } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Button, Field, IconButton, ListRow } from '../../../../ui/index.js'
import { describeLimits, describeStep } from '../../../components/describeSetup.js'
import { useAction } from '../../../hooks/useAction.js'

const MOVE_OFFSETS = { up: -1, down: 1 }

/**
 * The ordered steps of the routine form. The Drills screen returns to its route with the parameter `pickedDrill`, and
 * the step screen with `stepEdit`: `{ id, setup }`, where a null `setup` removes the step.
 */
export function StepsField ({ control, mode }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { pickedDrill, stepEdit } = useRoute().params ?? {}
  const { createId } = usePlatform()
  const styles = useStyles(createStyles)
  const { field: { value: steps, onChange }, fieldState, formState } = useController({ control, name: 'steps' })

  const [addStep] = useAction(async drillType => {
    const { setup, course } = await dispatch(loadRememberedFields({ drillType, mode }))
    onChange([...steps, { id: createId(), drillType, setup: createStepSetup(setup, mode), course }])
  })

  const applyPickedDrill = useEffectEvent(drill => addStep(drill.name))
  useEffect(() => {
    if (pickedDrill) applyPickedDrill(pickedDrill)
  }, [pickedDrill])

  const applyStepEdit = useEffectEvent(({ id, setup }) =>
    onChange(steps.map(step => step.id === id ? { ...step, setup } : step).filter(step => step.setup)))
  useEffect(() => {
    if (stepEdit) applyStepEdit(stepEdit)
  }, [stepEdit])

  function moveStep (step, newIndex) {
    const otherSteps = steps.filter(({ id }) => id !== step.id)
    onChange([...otherSteps.slice(0, newIndex), step, ...otherSteps.slice(newIndex)])
  }

  const label = t(steps.length > 0 ? 'routines.editableSteps' : 'routines.steps')
  const renderRow = (step, index) => (
    <ListRow
      key={step.id}
      title={`${index + 1}. ${step.drillType}`}
      subtitle={joinDetails([describeStep(step, t), describeLimits(step.setup, t)])}
      onPress={() => navigation.navigate('RoutineStep', { step, mode })}
      action={(
        <View style={styles.moveButtons}>
          {Object.entries(MOVE_OFFSETS).map(([direction, offset]) => (
            <IconButton
              key={direction}
              isFilled
              icon={`arrow-${direction}`}
              label={t(`routines.move.${direction}`, { name: step.drillType })}
              disabled={!steps[index + offset]}
              onPress={() => moveStep(step, index + offset)}
            />
          ))}
        </View>
      )}
    />
  )

  return (
    <Field label={label} error={fieldState.error?.message} submitCount={formState.submitCount}>
      {steps.length > 0 && <View style={styles.list}>{steps.map(renderRow)}</View>}
      <Button
        icon="plus"
        label={t('routines.addStep')}
        disabled={steps.length >= LIMITS.stepsPerRoutine}
        onPress={() => navigation.navigate('Drills', { returnRouteName: 'RoutineForm' })}
      />
    </Field>
  )
}

function createStyles ({ unit }) {
  return {
    list: { marginBottom: unit },
    moveButtons: { flexDirection: 'row', gap: unit / 2, paddingVertical: unit }
  }
}
