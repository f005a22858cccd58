import { sum } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_SESSION_COUNT } from '../../../../domain/progress/samples.js'
import { useStyles } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Card, Text } from '../../../../ui/index.js'
import { ChangeText } from '../../../components/ChangeText.jsx'
import { ModeLegend } from '../../components/ChartMarkers.jsx'
import { MetricValue } from '../../components/MetricValue.jsx'
import { ParMadeText, ParTrendText } from '../../components/ParTexts.jsx'
import { TrendChart } from '../../components/TrendChart.jsx'
import { TrendSummary } from '../../components/TrendSummary.jsx'
import { describeFirearms, describeVariant, formatMetricValue, formatPercentage } from '../../statsText.js'

const CHART_HEIGHT = 180

function SeriesCard ({ metric, points, legend, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const title = t(`stats.metrics.${metric}.name`)
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Text variant="label">{title}</Text>
        {legend}
      </View>
      {points.length >= MIN_SESSION_COUNT ? <TrendChart metric={metric} points={points} height={CHART_HEIGHT} /> : (
        <>
          <MetricValue metric={metric} value={points[0].value} />
          <Text color="secondary">{t('stats.drill.oneSession')}</Text>
        </>
      )}
      {children}
    </Card>
  )
}

function ModeGapText ({ gap, chartMetric, firearms }) {
  const { t } = useTranslation()
  if (!gap) return <Text color="secondary">{t('stats.drill.modeGap.missing')}</Text>
  const prefix = gap.metric === chartMetric ? '' : `${t(`stats.metrics.${gap.metric}.name`)}: `
  const averages = joinDetails(Object.entries({ live: gap.baselineValue, dry: gap.value })
    .map(([mode, value]) => value !== null && `${t(`common.mode.${mode}`)} ${formatMetricValue(gap.metric, value)}`))
  const firearmText =
    (firearms.length > 1 || gap.firearmIds.length > 1) && describeFirearms(firearms, gap.firearmIds, t)
  const suffix = firearmText ? ` (${firearmText})` : ''
  return <ChangeText isNeutral change={gap} textKey="stats.drill.modeGap" values={{ prefix, averages, suffix }} />
}

export function TrendCard ({ metric, points, trend, modeGap, firearms }) {
  const isTrendShown = !modeGap && points.length >= MIN_SESSION_COUNT
  return (
    <SeriesCard metric={metric} points={points} legend={<ModeLegend points={points} />}>
      {isTrendShown && <TrendSummary metric={metric} points={points} trend={trend} />}
      <ModeGapText gap={modeGap} chartMetric={metric} firearms={firearms} />
    </SeriesCard>
  )
}

export function ParCard ({ points, reports, variant }) {
  const { t } = useTranslation()
  const details = joinDetails([t(`common.mode.${points[0].mode}`), describeVariant(variant, t)])
  const percentages = reports.map(report => formatPercentage(report.madeCount, report.runCount))
  return (
    <SeriesCard metric="par" points={points} legend={<Text color="secondary">{details}</Text>}>
      {points.length >= MIN_SESSION_COUNT && <ParTrendText points={points} />}
      <ParMadeText
        reportedRunCount={sum(reports, report => report.runCount)}
        reportedMadeCount={sum(reports, report => report.madeCount)}
      />
      {reports.length > 1 && (
        <Text color="secondary">{t('stats.par.madeTrend', { first: percentages[0], last: percentages.at(-1) })}</Text>
      )}
    </SeriesCard>
  )
}

function createStyles ({ unit }) {
  return {
    card: { gap: 0 },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: unit, marginBottom: unit / 2 }
  }
}
