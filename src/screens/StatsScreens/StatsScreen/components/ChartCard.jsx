import { useTranslation } from 'react-i18next'

import { MIN_SESSION_COUNT } from '../../../../domain/progress/samples.js'
import { METRIC_NAMES } from '../../../../store/stats/index.js'
import { useIsShortScreen, useTheme } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Card, EmptyState, Select, Text } from '../../../../ui/index.js'
import { ModeLegend } from '../../components/ChartMarkers.jsx'
import { TrendChart } from '../../components/TrendChart.jsx'
import { TrendSummary } from '../../components/TrendSummary.jsx'
import { describeVariant } from '../../statsText.js'

/** `metricStats` belongs to the previous metric until the query for `selectedMetric` has returned. */
export function ChartCard ({ metricStats: { metric, points, trend, comparison }, selectedMetric, onMetricChange }) {
  const { t } = useTranslation()
  const chartHeight = useIsShortScreen() ? 180 : 220
  const options = METRIC_NAMES.map(name => ({ value: name, label: t(`stats.metrics.${name}.chartTitle`) }))

  return (
    <Card style={{ paddingBottom: useTheme().unit / 2 }}>
      <Select
        isLabelHidden
        label={t('stats.chart.metric')}
        options={options}
        value={selectedMetric ?? metric}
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
          {comparison && <Text>{joinDetails([comparison.drillType, describeVariant(comparison, t)])}</Text>}
          <TrendSummary metric={metric} points={points} trend={trend} />
          <TrendChart hasTrendLine metric={metric} points={points} height={chartHeight} />
          <ModeLegend points={points} />
        </>
      )}
    </Card>
  )
}
