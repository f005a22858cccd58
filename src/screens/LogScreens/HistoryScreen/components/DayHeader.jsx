import { parseISO } from 'date-fns/parseISO'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { joinDetails } from '../../../../tools/text.js'
import { Text } from '../../../../ui/index.js'
import { useRecentDayFormatter } from '../../../hooks/useRecentDayFormatter.js'

function describeCounts ({ runCount, liveRoundCount }, t) {
  const roundsText = liveRoundCount > 0 && t('history.roundCount', { count: liveRoundCount })
  return joinDetails([t('common.runCount', { count: runCount }), roundsText])
}

/** `totals` is a row of getDayTotals, or null on a day without the shooter's own runs. */
export const DayHeader = memo(function DayHeader ({ day, totals }) {
  const { t } = useTranslation()
  const formatDay = useRecentDayFormatter()
  const styles = useStyles(createStyles)

  return (
    <View accessible role="heading" aria-level={2} style={styles.header}>
      <Text variant="title">{formatDay(parseISO(day))}</Text>
      {totals && (
        <View style={styles.totals}>
          {totals.firearmName !== null && (
            <Text color="secondary" numberOfLines={1} style={styles.firearmName}>{totals.firearmName}</Text>
          )}
          <Text color="secondary" style={styles.counts}>
            {totals.firearmName !== null && '\u00a0· '}{describeCounts(totals, t)}
          </Text>
        </View>
      )}
    </View>
  )
})

function createStyles ({ colors, unit }) {
  return {
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: unit * 1.5,
      paddingTop: unit / 2,
      paddingBottom: unit,
      backgroundColor: colors.background
    },
    totals: { flexDirection: 'row', maxWidth: '100%' },
    firearmName: { flexShrink: 1 },
    counts: { flexShrink: 0, maxWidth: '100%' }
  }
}
