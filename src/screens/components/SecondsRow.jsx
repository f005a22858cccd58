import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ListRow, SecondsDialog, Text, TimeText } from '../../ui/index.js'

/**
 * A time that is set in a dialog. With `defaultMs` it is optional: null is "Off", and the dialog then opens on
 * `defaultMs`.
 */
export function SecondsRow ({ label, hint, valueMs, defaultMs, minMs, maxMs, onChange }) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const canTurnOff = defaultMs !== undefined && valueMs !== null

  function handleTurnOff () {
    setIsDialogOpen(false)
    onChange(null)
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={hint}
        right={
          valueMs === null ? (
            <Text variant="title" color="secondary">
              {t('common.off')}
            </Text>
          ) : (
            <TimeText timeMs={valueMs} color="highlight" />
          )
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SecondsDialog
          title={label}
          initialMs={valueMs ?? defaultMs}
          minMs={minMs}
          maxMs={maxMs}
          secondaryAction={canTurnOff ? <Button label={t('setup.turnOff')} onPress={handleTurnOff} /> : undefined}
          onSubmit={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
