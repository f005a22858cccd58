import { useTranslation } from 'react-i18next'

import { IconText, Tile, TileGrid } from '../../../../ui/index.js'
import { formatCount } from '../statsText.js'

export function SummaryTiles ({ stats, isMixed }) {
  const { t } = useTranslation()
  return (
    <>
      {isMixed && <IconText icon="set-all" color="secondary">{t('stats.mixed')}</IconText>}
      <TileGrid>
        <Tile
          label={t('stats.bestFirstShot')}
          timeMs={stats.bestFirstShotMs}
          color="highlight"
          isEstimated={stats.isBestFirstShotEstimated}
        />
        <Tile label={t('stats.averageFirstShot')} timeMs={stats.averageFirstShotMs} />
        <Tile label={t('stats.averageSplit')} timeMs={stats.averageSplitMs} />
        <Tile label={t('stats.runs')} value={formatCount(stats.runCount)} />
      </TileGrid>
    </>
  )
}
