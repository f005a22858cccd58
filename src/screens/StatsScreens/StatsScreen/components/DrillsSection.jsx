import { useNavigation } from '@react-navigation/native'
import { sort } from 'd3-array'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinDetails } from '../../../../tools/text.js'
import { Button, ListRow, SectionTitle } from '../../../../ui/index.js'
import { useRecentDayFormatter } from '../../../hooks/useRecentDayFormatter.js'

const INITIAL_ROW_COUNT = 5

/** Links to the page of every practiced drill, whatever `filter` is. The filter's drill is listed first. */
export function DrillsSection ({ drills, filter: { drillKey, mode } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useRecentDayFormatter()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  if (drills.length === 0) return null

  return (
    <>
      <View>
        <SectionTitle>{t('stats.drills.title')}</SectionTitle>
        {sort(drills, drill => drill.drillKey !== drillKey).slice(0, rowCount).map(({ drillType, ...drill }) => (
          <ListRow
            key={drill.drillKey}
            title={drillType}
            color="highlight"
            subtitle={joinDetails([
              t('common.sessionCount', { count: drill.sessionCount }),
              formatDay(parseISO(drill.lastDay))
            ])}
            onPress={() => navigation.navigate('DrillProgress', { drillType, mode })}
          />
        ))}
      </View>
      {drills.length > rowCount && (
        <Button icon="chevron-down" label={t('stats.drills.showAll')} onPress={() => setRowCount(Infinity)} />
      )}
    </>
  )
}
