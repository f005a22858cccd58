import { useTranslation } from 'react-i18next'

import { usePersonalBestsForRunQuery } from '../../../../store/stats/index.js'
import { IconText } from '../../../../ui/index.js'

/** Announces the personal bests that a run set, or only the one in `metric`; it renders nothing if there are none. */
export function PersonalBest ({ runId, metric }) {
  const { t } = useTranslation()
  const { currentData: bestMetrics = [] } = usePersonalBestsForRunQuery(runId)
  const names = bestMetrics.filter(name => !metric || name === metric).map(name => t(`timer.metric.${name}`))
  if (names.length === 0) return null
  return (
    <IconText role="status" icon="trophy" color="highlight" variant="label">
      {t('timer.personalBest', { metrics: names.join(', ') })}
    </IconText>
  )
}
