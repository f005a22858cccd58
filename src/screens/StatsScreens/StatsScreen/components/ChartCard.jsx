import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { METRIC_NAMES, MIN_SESSION_COUNT, isTimeMetric, isWholeDrillMetric } from '../../../../store/stats/index.js'
import { useTheme } from '../../../../styles/index.js'
import { Card, EmptyState, IconText, Select, Text } from '../../../../ui/index.js'
import { TrendText } from '../../../components/TrendText.jsx'
import { getTrend } from '../chartLayout.js'
import { formatCount, formatMetricValue } from '../statsText.js'
import { TrendChart } from './TrendChart.jsx'

function TrendSummary ({ metric, points }) {
  const { t } = useTranslation()
  const [startValue, endValue] = useMemo(() => getTrend(points.map(point => point.value)), [points])
  const amount = formatMetricValue(metric, Math.abs(endValue - startValue))
  const change = Number(amount) === 0 ? 0 : endValue - startValue
  const directions = isTimeMetric(metric) ? ['faster', 'steady', 'slower'] : ['lower', 'steady', 'higher']
  const direction = directions[Math.sign(change) + 1]

  return (
    <TrendText change={change} isImprovement={direction === 'faster' || direction === 'higher'}>
      {t(`stats.trend.${direction}`, { amount, sessionCount: formatCount(points.length) })}
    </TrendText>
  )
}

/** `metricStats` belongs to the previous metric until the query for `selectedMetric` has returned. */
export function ChartCard ({ metricStats: { metric, points, comparison }, selectedMetric, onMetricChange }) {
  const { t } = useTranslation()
  const options = METRIC_NAMES.map(name => ({ value: name, label: t(`stats.metrics.${name}.chartTitle`) }))
  const { shotCount, distance } = comparison ?? {}
  const comparisonTexts = [shotCount && t('common.shotCount', { count: shotCount }), distance].filter(Boolean)
  const summary = isWholeDrillMetric(metric) && !comparison
    ? <IconText icon="information-outline" color="secondary">{t('stats.trend.mixedDrills')}</IconText>
    : <TrendSummary metric={metric} points={points} />

  return (
    <Card style={{ paddingBottom: useTheme().unit / 2 }}>
      <Select
        isLabelHidden
        label={t('stats.chart.metric')}
        options={options}
        value={selectedMetric}
        onChange={onMetricChange}
      />
      {points.length < MIN_SESSION_COUNT ? (
        <EmptyState
          icon="chart-line"
          title={t('stats.chart.emptyTitle')}
          message={t(`stats.metrics.${metric}.emptyMessage`)}
        />
      ) : (
        <>
          {summary}
          {comparisonTexts.length > 0 && <Text color="secondary">{comparisonTexts.join(' · ')}</Text>}
          <TrendChart metric={metric} points={points} />
        </>
      )}
    </Card>
  )
}
