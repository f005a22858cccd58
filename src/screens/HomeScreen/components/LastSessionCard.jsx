import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWallClockDate } from '../../../domain/sessionDay.js'
import { usePreviousAverageFirstShotQuery, useSessionStatsQuery } from '../../../store/stats/index.js'
import { useStyles } from '../../../styles/index.js'
import { formatSeconds, toCentiseconds } from '../../../tools/time.js'
import { Card, Text, TimeText } from '../../../ui/index.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { TrendText } from '../../components/TrendText.jsx'
import { useRecentDayFormatter } from '../../hooks/useRecentDayFormatter.js'

function describeSession (session, { runCount, savedRunCount }, t) {
  // History counts every saved run and Stats only the timed ones, so a difference is spelled out.
  const runsText = runCount > 0 && runCount < savedRunCount
    ? t('stats.lastSession.timedRuns', { runCount, savedRunCount })
    : t('common.runCount', { count: savedRunCount })
  return [session.firearm?.name, t(`common.modeLong.${session.mode}`), runsText].filter(Boolean).join(' · ')
}

function AverageComparison ({ averageMs, previousAverageMs }) {
  const { t } = useTranslation()
  // The difference of the displayed averages, so that it matches what the shooter would subtract.
  const changeMs = (toCentiseconds(averageMs) - toCentiseconds(previousAverageMs)) * 10
  const direction = ['faster', 'same', 'slower'][Math.sign(changeMs) + 1]
  return (
    <TrendText change={changeMs} isImprovement={changeMs < 0}>
      {t(`stats.lastSession.${direction}`, { seconds: formatSeconds(Math.abs(changeMs)) })}
    </TrendText>
  )
}

export const LastSessionCard = memo(function LastSessionCard ({ session }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useRecentDayFormatter()
  const styles = useStyles(createStyles)
  const queries = [useSessionStatsQuery(session.id), usePreviousAverageFirstShotQuery(session.id)]

  return (
    <QueryBoundary queries={queries}>
      {(stats, previousAverageMs) => (
        <Card style={styles.card} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
          <Text color="secondary">{t('stats.lastSession.title', { day: formatDay(getWallClockDate(session)) })}</Text>
          <Text variant="title" numberOfLines={2}>
            {session.drillType}
          </Text>
          <Text color="secondary">{describeSession(session, stats, t)}</Text>
          {stats.bestFirstShotMs !== null && (
            <>
              <View style={styles.figures}>
                <View style={styles.figure}>
                  <Text color="secondary">{t('stats.bestFirstShot')}</Text>
                  <TimeText
                    timeMs={stats.bestFirstShotMs}
                    color="highlight"
                    isEstimated={stats.isBestFirstShotEstimated}
                  />
                </View>
                <View style={styles.figure}>
                  <Text color="secondary">{t('stats.lastSession.average')}</Text>
                  <TimeText timeMs={stats.averageFirstShotMs} />
                </View>
              </View>
              {previousAverageMs !== null && (
                <AverageComparison averageMs={stats.averageFirstShotMs} previousAverageMs={previousAverageMs} />
              )}
            </>
          )}
        </Card>
      )}
    </QueryBoundary>
  )
})

function createStyles ({ unit }) {
  return {
    card: { gap: unit / 4 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', marginTop: unit / 2, marginBottom: -unit / 2 },
    figure: { minWidth: '50%', paddingRight: unit }
  }
}
