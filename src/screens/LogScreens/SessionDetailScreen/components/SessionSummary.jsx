import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatStatistic, getStatisticLabel, getLeadingResult } from '../../../../domain/leadingResult.js'
import { getWallClockDate } from '../../../../domain/sessionDay.js'
import { usePlatform } from '../../../../platformContext.js'
import { useSessionSyncStatusQuery } from '../../../../store/history/index.js'
import { useStyles } from '../../../../styles/index.js'
import { formatDateTime } from '../../../../tools/dates.js'
import { Card, IconText, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { SessionSyncStatus } from '../../../components/SessionSyncStatus.jsx'

const SCORED_TILE_NAMES = ['bestHitFactor', 'bestFirstShot', 'averageFirstShot']

function ResultTiles ({ stats }) {
  const { t } = useTranslation()
  const { metric, statistics } = getLeadingResult(stats)
  // At most two rows precede the runs, and a hit factor fills one.
  const tileStatistics = statistics.filter(({ name }) =>
    metric === 'hitFactor' ? SCORED_TILE_NAMES.includes(name) : name !== 'bestSplit')
  return metric !== null && (
    <TileGrid>
      {tileStatistics.map((statistic, index) => (
        <Tile
          key={statistic.name}
          label={getStatisticLabel(statistic, t)}
          timeMs={statistic.timeMs}
          value={statistic.timeMs === undefined ? formatStatistic(statistic) : undefined}
          isEstimated={statistic.isEstimated}
          color={index === 0 ? 'highlight' : 'text'}
        />
      ))}
    </TileGrid>
  )
}

export function SessionSummary ({ session, stats }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { locale } = usePlatform()
  const styles = useStyles(createStyles)
  const { data: syncStatus } = useSessionSyncStatusQuery(session.id)

  return (
    <>
      <Card onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}>
        <View style={styles.titleRow}>
          <Text variant="title" style={styles.title}>
            {session.drillType}
          </Text>
          {syncStatus && <SessionSyncStatus {...syncStatus} />}
        </View>
        <IconText icon="calendar-outline" color="secondary">
          {formatDateTime(getWallClockDate(session), locale)}
        </IconText>
        <IconText icon="pistol" color="secondary">
          {session.firearm?.name ?? t('common.noFirearm')} · {t(`common.modeLong.${session.mode}`)}
        </IconText>
        {Boolean(session.location) && (
          <IconText icon="map-marker-outline" color="secondary">
            {session.location}
          </IconText>
        )}
        {session.isGuest && <IconText icon="account-outline" color="secondary">{t('result.guestSession')}</IconText>}
      </Card>
      <ResultTiles stats={stats} />
    </>
  )
}

function createStyles ({ unit }) {
  return {
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: unit },
    title: { flex: 1 }
  }
}
