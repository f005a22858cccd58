import { useTranslation } from 'react-i18next'

import { formatSeconds } from '../../../tools/time.js'
import { IconText, Text } from '../../../ui/index.js'
import { formatCount, formatPercentage } from '../statsText.js'

/** The first and last par among the `points` of the latest mode. A par is a setting, so no noise test applies. */
export function ParTrendText ({ points }) {
  const { t } = useTranslation()
  const parsMs = points.filter(point => point.mode === points.at(-1).mode).map(point => point.value)
  const [firstMs, lastMs] = [parsMs[0], parsMs.at(-1)]
  const text = t(firstMs === lastMs ? 'stats.par.unchanged' : 'stats.par.changed', {
    first: formatSeconds(firstMs),
    last: formatSeconds(lastMs),
    count: parsMs.length,
    sessionCount: formatCount(parsMs.length)
  })
  return lastMs < firstMs
    ? <IconText icon="trending-down" color="success">{text}</IconText>
    : <Text color="secondary">{text}</Text>
}

export function ParMadeText ({ reportedRunCount, reportedMadeCount }) {
  const { t } = useTranslation()
  if (reportedRunCount === 0) return null
  return (
    <Text color="secondary">
      {t('stats.par.made', {
        count: reportedRunCount,
        runCount: formatCount(reportedRunCount),
        madeCount: formatCount(reportedMadeCount),
        percentage: formatPercentage(reportedMadeCount, reportedRunCount)
      })}
    </Text>
  )
}
