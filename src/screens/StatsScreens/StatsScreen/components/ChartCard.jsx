import { useTranslation } from 'react-i18next'

import { MIN_SESSION_COUNT } from '../../../../domain/progress/samples.js'
import { METRIC_NAMES } from '../../../../store/stats/index.js'
import { useTheme } from '../../../../styles/index.js'
import { Card, EmptyState, Select, Text } from '../../../../ui/index.js'
import { ChangeText } from '../../../components/ChangeText.jsx'
import { ModeLegend } from '../../components/ChartMarkers.jsx'
import { ParTrendText } from '../../components/ParTexts.jsx'
import { TrendChart } from '../../components/TrendChart.jsx'
import { describeVariant, formatCount, joinDetails } from '../../statsText.js'

const CHART_HEIGHT = 220

/** `metricStats` belongs to the previous metric until the query for `selectedMetric` has returned. */
export function ChartCard ({ metricStats: { metric, points, trend, comparison }, selectedMetric, onMetricChange }) {
  const { t } = useTranslation()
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
          {metric === 'par'
            ? <ParTrendText points={points} />
            : <ChangeText change={trend} textKey="stats.trend" values={{ sessionCount: formatCount(points.length) }} />}
          <TrendChart hasTrendLine metric={metric} points={points} height={CHART_HEIGHT} />
          <ModeLegend points={points} />
        </>
      )}
    </Card>
  )
}
