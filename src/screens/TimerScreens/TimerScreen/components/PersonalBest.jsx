import { useTranslation } from 'react-i18next'

import { usePersonalBestsForSessionQuery } from '../../../../store/stats/index.js'
import { IconText } from '../../../../ui/index.js'
import { describePersonalBests } from '../../../components/PersonalBestMark.jsx'

/** Announces the personal bests of a run, or only that in `metric`. `isCompact` names them only to a screen reader. */
export function PersonalBest ({ sessionId, runId, metric, isCompact }) {
  const { t } = useTranslation()
  const bestMetrics = usePersonalBestsForSessionQuery(sessionId).currentData?.[runId] ?? []
  const metrics = bestMetrics.filter(name => !metric || name === metric)
  if (metrics.length === 0) return null
  const text = describePersonalBests(metrics, t)
  return (
    <IconText accessible role="status" aria-label={text} icon="trophy" color="highlight" variant="label">
      {isCompact ? t('timer.best') : text}
    </IconText>
  )
}
