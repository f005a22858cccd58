import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { describeMissingResult, getStatisticLabel, getLeadingResult } from '../../../../domain/leadingResult.js'
import { useStyles } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Card, Text } from '../../../../ui/index.js'
import { SessionStatistic } from '../../../components/SessionStatistic.jsx'
import { SessionSyncStatus } from '../../../components/SessionSyncStatus.jsx'

export const SessionRow = memo(function SessionRow ({ session }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { stats, syncStatus, firearmName, dayTotals } = session
  const { statistics } = getLeadingResult(stats)
  const [statistic] = statistics
  const madeCount = statistics.find(({ name }) => name === 'madeCount')
  const runsText = madeCount ? t('result.made', madeCount) : t('common.runCount', { count: stats.savedRunCount })
  // The day's header names a firearm that all of its sessions share.
  const contextText = joinDetails([
    session.isGuest && t('result.guest'),
    firearmName !== dayTotals?.firearmName && firearmName
  ])

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <View style={styles.titleRow}>
        <Text variant="label" numberOfLines={1} style={styles.fill}>{session.drillType}</Text>
        <SessionSyncStatus {...syncStatus} />
      </View>
      <View style={styles.detailRow}>
        <View style={styles.fill}>
          {Boolean(contextText) && (
            <Text color={session.isGuest ? 'highlight' : 'secondary'} numberOfLines={1}>{contextText}</Text>
          )}
          <Text color="secondary">{t(`common.mode.${session.mode}`)} · {runsText}</Text>
          {stats.savedRunCount > 0 && (
            <Text color="secondary">
              {statistic ? getStatisticLabel(statistic, t) : describeMissingResult(stats, t)}
            </Text>
          )}
        </View>
        {statistic && <View style={styles.statistic}><SessionStatistic statistic={statistic} /></View>}
      </View>
    </Card>
  )
})

function createStyles ({ unit }) {
  return {
    card: { justifyContent: 'center', gap: 0, marginBottom: unit, paddingVertical: unit },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: unit },
    detailRow: { flexDirection: 'row', alignItems: 'flex-end', gap: unit },
    fill: { flex: 1 },
    // The negative margins remove the statistic's leading, so that it is about as high as two lines of text.
    statistic: { marginTop: -unit / 2, marginBottom: -unit }
  }
}
