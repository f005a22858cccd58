import { useNavigation } from '@react-navigation/native'
import { parseISO } from 'date-fns/parseISO'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isTimeMetric } from '../../../store/stats/index.js'
import { formatDate } from '../../../tools/dates.js'
import { IconText, Touchable } from '../../../ui/index.js'
import { createChartLayout, findTappedPoints } from '../chartLayout.js'
import { formatMetricValue } from '../statsText.js'
import { ChartDrawing } from './ChartDrawing.jsx'
import { SessionChoiceDialog } from './SessionChoiceDialog.jsx'

/** The whole chart is one tap target. A tap opens the session of findTappedPoints, or a dialog if it finds several. */
export function TrendChart ({ metric, points, height, hasTrendLine }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const viewRef = useRef(null)
  const [width, setWidth] = useState(0)
  const [tappedPoints, setTappedPoints] = useState(null)
  const layout = useMemo(
    () => createChartLayout({ points, isTime: isTimeMetric(metric), hasTrendLine, width, height }),
    [metric, points, hasTrendLine, width, height]
  )
  const [first, last] = [points[0], points.at(-1)].map(point =>
    t('stats.chart.point', { value: formatMetricValue(metric, point.value), date: formatDate(parseISO(point.day)) })
  )

  function openSession ({ sessionId }) {
    setTappedPoints(null)
    navigation.navigate('SessionDetail', { sessionId })
  }

  function handlePress ({ nativeEvent: { pageX, pageY } }) {
    viewRef.current.measure((...frame) => {
      const [left, top] = frame.slice(4)
      const candidates = findTappedPoints(layout.points, pageX || pageY ? { x: pageX - left, y: pageY - top } : null)
      if (candidates.length === 1) openSession(candidates[0])
      else setTappedPoints(candidates)
    })
  }

  // A screen below the top of the navigation stack can report a width of 0.
  const handleLayout = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)

  return (
    <View ref={viewRef} collapsable={false} onLayout={handleLayout}>
      <Touchable
        aria-label={t('stats.chart.label', { sessionCount: points.length, first, last })}
        onPress={handlePress}
        style={{ height }}
      >
        {width > 0 && <ChartDrawing layout={layout} />}
      </Touchable>
      {layout.points.some(point => point.isOffScale) && (
        <IconText icon="triangle-small-up" color="danger">{t('stats.chart.offScale')}</IconText>
      )}
      {tappedPoints && (
        <SessionChoiceDialog
          metric={metric}
          points={tappedPoints}
          onSelect={openSession}
          onDismiss={() => setTappedPoints(null)}
        />
      )}
    </View>
  )
}
