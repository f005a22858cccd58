import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Card, ProgressBar, SectionTitle, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { ParMadeText } from '../../components/ParTexts.jsx'
import { formatCount, formatPercentage, getFirearmName } from '../../statsText.js'

function LiveRoundsCard ({ liveRounds, firearms }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const totalCount = liveRounds.reduce((count, entry) => count + entry.roundCount, 0)

  return (
    <Card role="group" aria-label={t('stats.practice.liveRounds')} style={styles.card}>
      <Text color="secondary">{t('stats.practice.liveRounds')}</Text>
      {liveRounds.map(({ firearmId, roundCount }) => {
        const name = getFirearmName(firearms, firearmId, t)
        return (
          <View key={String(firearmId)} style={styles.entry}>
            <View style={styles.line}>
              <Text variant="label" style={styles.name}>{name}</Text>
              <Text variant="title">{formatCount(roundCount)}</Text>
            </View>
            <ProgressBar label={t('stats.practice.roundShare', { name })} progress={roundCount / totalCount} />
          </View>
        )
      })}
    </Card>
  )
}

export function PracticeSection ({ stats, volume: { dayCount, liveRounds }, firearms }) {
  const { t } = useTranslation()
  const { parRunCount, parMadeCount } = stats
  if (dayCount === 0) return null

  return (
    <>
      <SectionTitle>{t('stats.practice.title')}</SectionTitle>
      <TileGrid>
        <Tile label={t('stats.practice.days')} value={formatCount(dayCount)} />
        {parRunCount > 0 && (
          <Tile label={t('stats.practice.parMade')} value={formatPercentage(parMadeCount, parRunCount)} />
        )}
      </TileGrid>
      {parRunCount > 0 && (
        <Text color="secondary">
          {t('stats.practice.parRuns', {
            count: parRunCount,
            madeCount: formatCount(parMadeCount),
            runCount: formatCount(parRunCount)
          })}
        </Text>
      )}
      <ParMadeText {...stats} />
      {liveRounds.length > 0 && <LiveRoundsCard liveRounds={liveRounds} firearms={firearms} />}
    </>
  )
}

function createStyles ({ unit }) {
  return {
    card: { gap: unit, paddingBottom: unit * 2 },
    entry: { gap: unit / 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: unit },
    name: { flex: 1 }
  }
}
