import { useNavigation } from '@react-navigation/native'
import { parseISO } from 'date-fns/parseISO'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Card, Text, TimeText } from '../../../../ui/index.js'
import { SessionSyncStatus } from '../../../components/SessionSyncStatus.jsx'
import { useRecentDayFormatter } from '../../../hooks/useRecentDayFormatter.js'

export const SessionRow = memo(function SessionRow ({ session }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useRecentDayFormatter()
  const styles = useStyles(createStyles)
  const { stats } = session

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <View style={styles.titleRow}>
        <Text variant="title" numberOfLines={1} style={styles.fill}>{session.drillType}</Text>
        <SessionSyncStatus {...session.syncStatus} />
      </View>
      <View style={styles.detailRow}>
        <View style={styles.fill}>
          <Text variant="label">{formatDay(parseISO(session.day))}</Text>
          <Text color="secondary" numberOfLines={1}>{session.firearmName ?? t('common.noFirearm')}</Text>
          <Text color="secondary">
            {t(`common.mode.${session.mode}`)} · {t('common.runCount', { count: stats.savedRunCount })}
            {Boolean(session.isGuest) && ` · ${t('stats.guest')}`}
          </Text>
        </View>
        {stats.bestFirstShotMs !== null && (
          <View style={styles.time}>
            <Text color="secondary" style={styles.timeLabel}>{t('history.bestFirstShot')}</Text>
            <TimeText timeMs={stats.bestFirstShotMs} isEstimated={stats.isBestFirstShotEstimated} />
          </View>
        )}
      </View>
    </Card>
  )
})

function createStyles ({ unit }) {
  return {
    card: { gap: 0, marginBottom: unit, paddingVertical: unit },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: unit },
    detailRow: { flexDirection: 'row', alignItems: 'center', gap: unit },
    fill: { flex: 1 },
    time: { alignItems: 'flex-end' },
    timeLabel: { marginTop: unit * 0.75, marginBottom: -unit * 0.75 }
  }
}
