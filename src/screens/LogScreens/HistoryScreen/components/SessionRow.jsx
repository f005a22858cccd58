import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getFigureLabel, getLeadingResult } from '../../../../domain/leadingResult.js'
import { useStyles } from '../../../../styles/index.js'
import { Card, Text } from '../../../../ui/index.js'
import { SessionFigure } from '../../../components/SessionFigure.jsx'
import { SessionSyncStatus } from '../../../components/SessionSyncStatus.jsx'

export const SessionRow = memo(function SessionRow ({ session }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { stats, syncStatus, firearmName, dayTotals } = session
  const { figures } = getLeadingResult(stats)
  const [figure] = figures
  const madeCount = figures.find(({ name }) => name === 'madeCount')
  const runsText = madeCount ? t('result.made', madeCount) : t('common.runCount', { count: stats.savedRunCount })
  // The day's header names a firearm that all of its sessions share.
  const contextText = [session.isGuest && t('result.guest'), firearmName !== dayTotals?.firearmName && firearmName]
    .filter(Boolean).join(' · ')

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
            <Text color="secondary">{figure ? getFigureLabel(figure, t) : t('result.noTimes')}</Text>
          )}
        </View>
        {figure && <View style={styles.figure}><SessionFigure figure={figure} /></View>}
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
    // The negative margins remove the figure's leading, so that it is about as high as two lines of text.
    figure: { marginTop: -unit / 2, marginBottom: -unit }
  }
}
