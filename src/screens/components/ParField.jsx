import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { SecondsRow } from './SecondsRow.jsx'

const DEFAULT_PAR_MS = 1500

/** Sets or clears a par time. `value` is in milliseconds, or null. */
export function ParField ({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <SecondsRow
      label={t('setup.par')}
      hint={t('setup.parHint')}
      valueMs={value}
      defaultMs={DEFAULT_PAR_MS}
      minMs={LIMITS.minParMs}
      maxMs={LIMITS.maxParMs}
      onChange={onChange}
    />
  )
}
