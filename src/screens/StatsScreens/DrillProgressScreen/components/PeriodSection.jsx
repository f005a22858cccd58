import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_RUN_COUNT } from '../../../../domain/progress/compareSamples.js'
import { useStyles } from '../../../../styles/index.js'
import { formatMonthDay } from '../../../../tools/dates.js'
import { joinDetails } from '../../../../tools/text.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Text, TimeText } from '../../../../ui/index.js'
import { ChangeText } from '../../../components/ChangeText.jsx'
import { describeFirearms, describeVariant } from '../../statsText.js'

/** Shows the result of comparePeriods. */
export function PeriodSection ({ firstDay, lastDay, firearmIds, changes, mode, variant, firearms }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const formatDay = day => formatMonthDay(parseISO(day)).replace(' ', '\u00a0')
  const firearmText = describeFirearms(firearms, firearmIds, t)
  const title = changes.length > 0
    ? t('stats.drill.periods.title', { firstDay: formatDay(firstDay), lastDay: formatDay(lastDay) })
    : t('stats.drill.periods.empty', { count: MIN_RUN_COUNT })

  return (
    <View>
      <Text>{title}</Text>
      <Text color="secondary" style={styles.details}>
        {joinDetails([t(`common.mode.${mode}`), firearmText, describeVariant(variant, t)])}
      </Text>
      {changes.map(change => {
        const name = t(`stats.drill.parts.${change.metric}`)
        return (
          <View key={change.metric} role="group" aria-label={name} style={styles.row}>
            <View style={styles.text}>
              <Text color="secondary">
                <Text variant="label">{name}</Text>
                {change.baselineValue !== null &&
                  ` · ${t('stats.drill.periods.baseline', { seconds: formatSeconds(change.baselineValue) })}`}
              </Text>
              <ChangeText change={change} hasIcon={false} />
            </View>
            <TimeText timeMs={change.value} />
          </View>
        )
      })}
    </View>
  )
}

function createStyles ({ colors, unit }) {
  return {
    details: { marginBottom: unit },
    row: { flexDirection: 'row', alignItems: 'center', gap: unit, borderTopWidth: 1, borderColor: colors.divider },
    text: { flex: 1, paddingVertical: unit / 2 }
  }
}
