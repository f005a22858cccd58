import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { clampNumber } from '../tools/numbers.js'
import { formatSeconds, parseSeconds, roundToCentiseconds } from '../tools/time.js'
import { Button, ButtonRow } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { TextField } from './TextField.jsx'

const STEPS_MS = [1000, 100, 10]

/**
 * Sets a time to 0.01 s, typed or stepped. Saving calls `onDismiss`, then `onSubmit(timeMs)`, unless the value is out
 * of range or `getError(timeMs)` returns a message. `secondaryAction` replaces the Cancel button.
 */
export function SecondsDialog ({
  initialMs,
  minMs,
  maxMs,
  getError,
  secondaryAction,
  onSubmit,
  onDismiss,
  ...dialogProps
}) {
  const { t } = useTranslation()
  const [text, setText] = useState(formatSeconds(initialMs))
  const [isErrorShown, setIsErrorShown] = useState(false)
  const parsedMs = parseSeconds(text)
  const timeMs = parsedMs === null ? null : roundToCentiseconds(parsedMs)
  const error = timeMs !== null && timeMs >= minMs && timeMs <= maxMs
    ? getError?.(timeMs)
    : t('common.secondsDialog.range', { min: formatSeconds(minMs), max: formatSeconds(maxMs) })

  function handleSave () {
    if (error) return setIsErrorShown(true)
    onDismiss()
    onSubmit(timeMs)
  }

  const actions = (
    <ButtonRow>
      {secondaryAction ?? <Button label={t('common.cancel')} onPress={onDismiss} />}
      <Button variant="primary" label={t('common.save')} onPress={handleSave} />
    </ButtonRow>
  )

  return (
    <Dialog actions={actions} onDismiss={onDismiss} {...dialogProps}>
      <TextField
        variant="time"
        label={t('common.secondsDialog.label')}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        error={isErrorShown && error}
      />
      {[1, -1].map(sign => (
        <ButtonRow key={sign}>
          {STEPS_MS.map(stepMs => (
            <Button
              key={stepMs}
              label={`${sign > 0 ? '+' : '−'} ${stepMs / 1000}`}
              aria-label={t(sign > 0 ? 'common.secondsDialog.add' : 'common.secondsDialog.subtract', {
                seconds: stepMs / 1000
              })}
              onPress={() => setText(formatSeconds(clampNumber((timeMs ?? initialMs) + sign * stepMs, minMs, maxMs)))}
            />
          ))}
        </ButtonRow>
      ))}
    </Dialog>
  )
}
