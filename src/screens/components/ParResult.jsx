import { useTranslation } from 'react-i18next'

import { getParResult } from '../../domain/scoring.js'
import { formatSeconds } from '../../tools/time.js'
import { IconText } from '../../ui/index.js'

/** Says whether `run` made its par, and by how much. It renders nothing for a run without a par or a time. */
export function ParResult ({ run, variant }) {
  const { t } = useTranslation()
  const result = getParResult(run)
  if (!result) return null
  const seconds = formatSeconds(result.marginMs)
  return result.isMade ? (
    <IconText icon="check-circle-outline" color="success" variant={variant}>
      {t('common.run.parMade', { seconds })}
    </IconText>
  ) : (
    <IconText icon="close-circle-outline" color="danger" variant={variant}>
      {t('common.run.parMissed', { seconds })}
    </IconText>
  )
}
