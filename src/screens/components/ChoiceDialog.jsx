import { useTranslation } from 'react-i18next'

import { Button, ButtonRow, Dialog } from '../../ui/index.js'

/**
 * A dialog in which both buttons perform an action: each calls `onDismiss`, then `onAnswer(isConfirmed)`. The resource
 * at `textKey` has the keys title, message, decline and confirm, which are interpolated with `textValues`.
 */
export function ChoiceDialog ({ textKey, textValues, onAnswer, onDismiss }) {
  const { t } = useTranslation()
  const getText = name => t(`${textKey}.${name}`, textValues)

  function handleAnswer (isConfirmed) {
    onDismiss()
    onAnswer(isConfirmed)
  }

  const actions = (
    <ButtonRow>
      <Button label={getText('decline')} onPress={() => handleAnswer(false)} />
      <Button variant="primary" label={getText('confirm')} onPress={() => handleAnswer(true)} />
    </ButtonRow>
  )
  return <Dialog title={getText('title')} message={getText('message')} actions={actions} onDismiss={onDismiss} />
}
