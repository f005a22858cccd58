import { useTranslation } from 'react-i18next'

import { getRunResult } from '../../domain/runResult.js'
import { formatSeconds } from '../../tools/time.js'
import { IconText } from '../../ui/index.js'

/** Shows that `run` is short, or the margin by which it made or missed parMs. Otherwise it renders nothing. */
export function ParResult ({ run, variant }) {
  const { t } = useTranslation()
  const { kind, drillShotCount, requiredShotCount, par } = getRunResult(run)
  if (kind === 'short') {
    return (
      <IconText icon="alert-outline" color="danger" variant={variant}>
        {t('run.short', { shotCount: drillShotCount, requiredShotCount })}
      </IconText>
    )
  }
  if (kind !== 'full' || !par) return null
  const parColor = par.isMade ? 'success' : 'danger'
  return (
    <IconText
      icon={par.isMade ? 'check-circle-outline' : 'close-circle-outline'}
      color={run.needsShotConfirmation ? 'secondary' : parColor}
      variant={variant}
    >
      {t(par.isMade ? 'common.run.parMade' : 'common.run.parMissed', { seconds: formatSeconds(par.marginMs) })}
    </IconText>
  )
}
