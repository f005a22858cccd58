import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { endRoutine } from '../../../../store/routines/index.js'
import { useIsShortScreen, useStyles } from '../../../../styles/index.js'
import { Button } from '../../../../ui/index.js'
import { describeStep } from '../../../components/describeSetup.js'
import { useAction } from '../../../hooks/useAction.js'

/** All main buttons have the same height, so that a late tap on Stop cannot hit the row that mounts above it. */
export function MainButton ({ variant = 'primary', ...buttonProps }) {
  const styles = useStyles(createStyles)
  const style = [styles.button, variant === 'danger' && styles.danger]
  return (
    <View style={[styles.row, useIsShortScreen() && styles.shortRow]}>
      <Button isLarge testID="primary-action" variant={variant} style={style} {...buttonProps} />
    </View>
  )
}

/** Returns the props that call `handler` from onPressIn, and from onPress, which is all that a screen reader sends. */
export const createPressInProps = handler => ({ delayPressIn: 0, onPressIn: handler, onPress: () => handler() })

export function EndRoutineButton ({ Component = Button }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [handlePress] = useAction(async () => {
    await dispatch(endRoutine())
    navigation.popTo('Home')
  })
  return <Component label={t('timer.routine.end')} onPress={handlePress} />
}

/** The main button after a routine's step: Next, or End routine after the last step. */
export function NextStepButton ({ routineProgress: { nextStep }, controls }) {
  const { t } = useTranslation()
  if (!nextStep) return <EndRoutineButton Component={MainButton} />
  return (
    <MainButton
      label={t('timer.summary.next')}
      caption={`${nextStep.drillType} · ${describeStep(nextStep, t)}`}
      disabled={!controls.isReady}
      onPress={controls.startNextStep}
    />
  )
}

function createStyles ({ colors, unit }) {
  return {
    row: { flexDirection: 'row', minHeight: unit * 12 },
    shortRow: { minHeight: unit * 10 },
    button: { paddingVertical: 0 },
    danger: { borderWidth: unit / 2, borderColor: colors.danger }
  }
}
