import { useTranslation } from 'react-i18next'

import { IconText, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { formatCount, formatMetricValue } from '../../statsText.js'

/** Shows only statistics that have a value. Without first shots, the charted drill's best and average replace them. */
export function SummaryTiles ({ stats, metricStats: { metric, comparison }, isMixed }) {
  const { t } = useTranslation()
  const hasFirstShots = stats.bestFirstShotMs !== null
  const hasSplits = stats.averageSplitMs !== null
  const drillStatisticNames = hasFirstShots || !comparison ? [] : ['best', 'average']

  return (
    <>
      {isMixed && <IconText icon="set-all" color="secondary">{t('stats.mixed')}</IconText>}
      <TileGrid>
        {hasFirstShots && (
          <Tile
            isCompact
            label={t('stats.bestFirstShot')}
            timeMs={stats.bestFirstShotMs}
            color="highlight"
            isEstimated={stats.isBestFirstShotEstimated}
          />
        )}
        {hasFirstShots && <Tile isCompact label={t('stats.averageFirstShot')} timeMs={stats.averageFirstShotMs} />}
        {drillStatisticNames.filter(name => comparison[name] !== null).map(name => (
          <Tile
            isCompact
            key={name}
            label={t(`stats.metrics.${metric}.${name}`)}
            value={formatMetricValue(metric, comparison[name])}
            color={name === 'best' ? 'highlight' : 'text'}
          >
            <Text color="secondary" numberOfLines={1} style={DRILL_NAME_STYLE}>{comparison.drillType}</Text>
          </Tile>
        ))}
        {hasSplits && <Tile isCompact label={t('stats.averageSplit')} timeMs={stats.averageSplitMs} />}
        {stats.runCount > 0 && <Tile isCompact label={t('stats.runs')} value={formatCount(stats.runCount)} />}
        {!hasSplits && stats.parOnlyRunCount > 0 && (
          <Tile isCompact label={t('stats.parOnlyRuns')} value={formatCount(stats.parOnlyRunCount)} />
        )}
      </TileGrid>
      {hasSplits && <Text color="secondary">{t('stats.splitNote')}</Text>}
    </>
  )
}

// A zero intrinsic width keeps a long name from widening its tile.
const DRILL_NAME_STYLE = { width: 0, minWidth: '100%' }
