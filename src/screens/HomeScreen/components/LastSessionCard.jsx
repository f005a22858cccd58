import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { describeMissingResult, getStatisticLabel, getLeadingResult } from '../../../domain/leadingResult.js'
import { getWallClockDate } from '../../../domain/sessionDay.js'
import { useSessionChangeQuery } from '../../../store/history/index.js'
import { useSessionStatsQuery } from '../../../store/stats/index.js'
import { useIsShortScreen, useStyles } from '../../../styles/index.js'
import { joinDetails } from '../../../tools/text.js'
import { Card, Icon, Text } from '../../../ui/index.js'
import { ChangeText } from '../../components/ChangeText.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { SessionStatistic } from '../../components/SessionStatistic.jsx'
import { useRecentDayFormatter } from '../../hooks/useRecentDayFormatter.js'

function describeSession (session, { runCount, savedRunCount }, t) {
  // History counts every saved run and Stats only the timed ones, so the text names both if they differ.
  const runsText = runCount > 0 && runCount < savedRunCount
    ? t('home.timedRuns', { runCount, savedRunCount })
    : t('common.runCount', { count: savedRunCount })
  return joinDetails([session.firearm?.name, t(`common.modeLong.${session.mode}`), runsText])
}

function SessionChange ({ sessionId, metric }) {
  const { currentData: change } = useSessionChangeQuery({ sessionId, metric })
  // A change with missingRunCount > 0 needs runs on further days, so only Drill Progress shows it.
  return change?.missingRunCount === 0 && <ChangeText change={change} textKey="home.change" />
}

function SessionResult ({ sessionId, stats }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { metric, statistics } = getLeadingResult(stats)
  if (stats.savedRunCount === 0) return null
  if (metric === null) return <Text color="secondary">{describeMissingResult(stats, t)}</Text>

  return (
    <>
      <View style={styles.statistics}>
        {statistics.slice(0, 2).map((statistic, index) => (
          <View key={statistic.name} style={styles.statistic}>
            <Text color="secondary" style={styles.statisticLabel}>{getStatisticLabel(statistic, t)}</Text>
            <SessionStatistic statistic={statistic} color={index === 0 ? 'highlight' : 'text'} />
          </View>
        ))}
      </View>
      {metric !== 'par' && <SessionChange sessionId={sessionId} metric={metric} />}
    </>
  )
}

/** `todayTotals` is today's row of getDayTotals if `session` was shot today. */
export const LastSessionCard = memo(function LastSessionCard ({ session, todayTotals }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useRecentDayFormatter()
  const styles = useStyles(createStyles)
  const cardStyle = useIsShortScreen() ? styles.shortCard : undefined
  const heading = todayTotals
    ? t('home.today', { count: todayTotals.drillCount, runs: t('common.runCount', { count: todayTotals.runCount }) })
    : `${t('home.lastSession')} · ${formatDay(getWallClockDate(session))}`

  return (
    <QueryBoundary queries={[useSessionStatsQuery(session.id)]}>
      {stats => (
        <Card style={cardStyle} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
          <Text color="secondary">{heading}</Text>
          <View style={styles.titleRow}>
            <Text variant="title" numberOfLines={1} style={styles.title}>{session.drillType}</Text>
            <Icon name="chevron-right" color="secondary" label={todayTotals && t('home.lastSession')} />
          </View>
          <Text color="secondary">{describeSession(session, stats, t)}</Text>
          <SessionResult sessionId={session.id} stats={stats} />
        </Card>
      )}
    </QueryBoundary>
  )
})

function createStyles ({ unit }) {
  return {
    shortCard: { gap: 0, paddingVertical: unit },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: unit * 2 },
    statistic: { flexGrow: 1, marginBottom: -unit * 0.75 },
    statisticLabel: { marginBottom: -unit }
  }
}
