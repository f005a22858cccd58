import { ChangeText } from '../../components/ChangeText.jsx'
import { formatCount } from '../statsText.js'
import { ParTrendText } from './ParTexts.jsx'

/** Shows the result of testTrend. With several strata it can differ from the drawn slope, which the text states. */
export function TrendSummary ({ metric, points, trend }) {
  if (metric === 'par') return <ParTrendText points={points} />
  const context = points.some(point => point.stratum !== points[0].stratum) ? 'stratified' : undefined
  const values = { context, sessionCount: formatCount(points.length) }
  return <ChangeText change={trend} textKey="stats.trend" values={values} />
}
