import { useNavigation } from '@react-navigation/native'
import { sum } from 'd3-array'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsShortScreen, useStyles } from '../../../styles/index.js'
import { Card, Text } from '../../../ui/index.js'

const formatDay = (day, pattern) => format(parseISO(day), pattern)

/** `dayTotals` are the rows of getDayTotals for `weekDays`. */
export function WeekCard ({ today, weekDays, dayTotals }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isShortScreen = useIsShortScreen()
  const practiceDays = dayTotals.filter(totals => totals.isPracticeDay).map(totals => totals.day)
  const summary = t(dayTotals.length === 0 ? 'home.emptyWeek' : 'home.week', {
    count: practiceDays.length,
    runs: t('common.runCount', { count: sum(dayTotals, totals => totals.runCount) })
  })

  function renderDay (day) {
    const isPracticeDay = practiceDays.includes(day)
    const style = [
      styles.day,
      isShortScreen && styles.shortDay,
      isPracticeDay && styles.practiceDay,
      day === today && styles.today
    ]
    return (
      <View key={day} style={style}>
        <Text variant="label" color={isPracticeDay ? 'onAccent' : 'secondary'} maxFontSizeMultiplier={1}>
          {formatDay(day, 'EEEEE')}
        </Text>
      </View>
    )
  }

  return (
    <Card
      aria-label={[summary, ...practiceDays.map(day => formatDay(day, 'EEEE'))].join(', ')}
      style={isShortScreen ? styles.shortCard : styles.card}
      onPress={() => navigation.navigate('History')}
    >
      <Text color="secondary">{summary}</Text>
      <View style={styles.days}>{weekDays.map(renderDay)}</View>
    </Card>
  )
}

function createStyles ({ colors, isDark, unit }) {
  return {
    card: { gap: unit },
    shortCard: { paddingVertical: unit },
    days: { flexDirection: 'row', justifyContent: 'space-between' },
    day: {
      width: unit * 5,
      height: unit * 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: unit * 2.5,
      borderColor: colors.divider
    },
    shortDay: { width: unit * 4.5, height: unit * 4.5 },
    // On the light card the accent fill has too little contrast without an outline.
    practiceDay: { backgroundColor: colors.accent, borderColor: isDark ? colors.accent : colors.highlight },
    today: { borderWidth: 3, borderColor: colors.text }
  }
}
