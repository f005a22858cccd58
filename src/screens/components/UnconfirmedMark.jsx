import { useTranslation } from 'react-i18next'

import { isUnconfirmed } from '../../domain/shots.js'
import { Icon, IconText } from '../../ui/index.js'

/** Marks a run whose shots are unconfirmed, and renders nothing for another. `isCompact` shows only the icon. */
export function UnconfirmedMark ({ run, variant, isCompact }) {
  const { t } = useTranslation()
  if (!isUnconfirmed(run)) return null
  if (isCompact) return <Icon name="help-circle" color="highlight" label={t('run.unconfirmed')} />
  return <IconText icon="help-circle" color="highlight" variant={variant}>{t('run.unconfirmed')}</IconText>
}
