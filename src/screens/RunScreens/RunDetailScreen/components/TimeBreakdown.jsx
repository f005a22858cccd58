import { group, sum } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Card, Text, Tile, TileGrid, TimeText } from '../../../../ui/index.js'
import { ParResult } from '../../../components/ParResult.jsx'
import { PersonalBestMark } from '../../../components/PersonalBestMark.jsx'

const SPLIT_TYPES = ['split', 'transition', 'reload', 'makeUp', 'unlabeled']

function LegendText ({ type, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, styles[type]]} />
      <Text color="secondary" style={styles.legendText}>{children}</Text>
    </View>
  )
}

/** The total, a bar with one segment per interval, and the sum of each interval type. */
export function TimeBreakdown ({ run }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { firstShotMs, totalMs, intervals } = run.result
  const intervalsByType = group(intervals, interval => interval.type)

  return (
    <>
      {totalMs !== null && totalMs !== firstShotMs && (
        <Card role="group" aria-label={t('run.total')} style={styles.totalCard}>
          <View style={styles.totalRow}>
            <Text color="secondary">{t('run.total')}</Text>
            <TimeText timeMs={totalMs} isEstimated={run.isStartEstimated} color="highlight" />
          </View>
          {intervals.length > 1 && (
            <View aria-hidden style={styles.bar}>
              {intervals.map(({ shotId, type, durationMs }) => (
                <View key={shotId} style={[styles[type], { flex: durationMs }]} />
              ))}
            </View>
          )}
        </Card>
      )}
      <ParResult run={run} variant="label" />
      <PersonalBestMark run={run} variant="label" />
      <TileGrid>
        {firstShotMs !== null && (
          <Tile label={t('run.firstShot')} timeMs={firstShotMs} isEstimated={run.isStartEstimated}>
            {intervals.length > 1 && <LegendText type="draw">{t('run.interval.draw')}</LegendText>}
          </Tile>
        )}
        {SPLIT_TYPES.filter(type => intervalsByType.has(type)).map(type => {
          const count = intervalsByType.get(type).length
          const sumMs = sum(intervalsByType.get(type), interval => interval.durationMs)
          return (
            <Tile key={type} label={t(`run.breakdown.${type}`, { count })} timeMs={sumMs}>
              <LegendText type={type}>
                {t('run.breakdown.average', { count, seconds: formatSeconds(sumMs / count) })}
              </LegendText>
            </Tile>
          )
        })}
      </TileGrid>
    </>
  )
}

function createStyles ({ colors, unit }) {
  return {
    totalCard: { gap: 0, paddingVertical: unit / 2 },
    totalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    bar: { flexDirection: 'row', gap: 2, height: unit * 2, marginBottom: unit },
    legend: { flexDirection: 'row', alignItems: 'center', gap: unit * 0.75 },
    legendText: { flexShrink: 1 },
    swatch: { width: unit * 1.25, height: unit * 2 },
    draw: { backgroundColor: colors.accent },
    split: { backgroundColor: colors.outline },
    transition: { backgroundColor: colors.text },
    reload: { backgroundColor: colors.success },
    makeUp: { backgroundColor: colors.danger },
    unlabeled: { backgroundColor: colors.divider }
  }
}
