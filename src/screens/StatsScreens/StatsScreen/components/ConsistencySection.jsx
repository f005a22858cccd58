import { useTranslation } from 'react-i18next'

import { SectionTitle, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { formatMetricValue } from '../../statsText.js'

export function ConsistencySection ({ metric, consistency }) {
  const { t } = useTranslation()
  if (!consistency || consistency.runCount < 2) return null
  const [median, spread, min, max] = ['median', 'spread', 'lowerQuartile', 'upperQuartile'].map(name =>
    formatMetricValue(metric, consistency[name])
  )

  return (
    <>
      <SectionTitle>{t('stats.consistency.title')}</SectionTitle>
      <TileGrid>
        <Tile label={t('stats.consistency.median')} value={median} />
        <Tile label={t('stats.consistency.spread')} value={spread} />
      </TileGrid>
      <Text color="secondary">{t(`stats.metrics.${metric}.middleHalf`, { min, max })}</Text>
    </>
  )
}
