import { LIMITS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ListRow, SecondsDialog, Text, TimeText } from '../../ui/index.js'

const INITIAL_PAR_MS = 2000

/** Sets or clears a par time. `value` is in milliseconds, or null. */
export function ParField ({ value, onChange }) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function handleClear () {
    setIsDialogOpen(false)
    onChange(null)
  }

  return (
    <>
      <ListRow
        title={t('drills.par')}
        right={value === null ? <Text color="secondary">{t('common.off')}</Text> : <TimeText timeMs={value} />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SecondsDialog
          title={t('drills.par')}
          initialMs={value ?? INITIAL_PAR_MS}
          minMs={LIMITS.minParMs}
          maxMs={LIMITS.maxParMs}
          secondaryAction={<Button label={t('drills.noPar')} onPress={handleClear} />}
          onSubmit={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
