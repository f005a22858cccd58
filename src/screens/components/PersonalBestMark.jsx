import { useTranslation } from 'react-i18next'

import { usePersonalBestsForSessionQuery } from '../../store/stats/index.js'
import { IconText } from '../../ui/index.js'

export function describePersonalBests (metrics, t) {
  return t('run.personalBest', { metrics: metrics.map(metric => t(`run.metric.${metric}`)).join(', ') })
}

/** Names the personal bests that `run` holds; it renders nothing if there are none. */
export function PersonalBestMark ({ run, variant }) {
  const { t } = useTranslation()
  const metrics = usePersonalBestsForSessionQuery(run.sessionId).currentData?.[run.id]
  if (!metrics) return null
  return <IconText icon="trophy" color="highlight" variant={variant}>{describePersonalBests(metrics, t)}</IconText>
}
