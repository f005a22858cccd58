import { useNavigation } from '@react-navigation/native'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDate } from '../../../tools/dates.js'
import { joinDetails } from '../../../tools/text.js'
import { Button, Card, ListRow, SectionTitle, Text } from '../../../ui/index.js'
import { getFirearmName } from '../statsText.js'
import { MetricValue } from './MetricValue.jsx'

const INITIAL_CARD_COUNT = 3

function PersonalBestCard ({ entry: { drillType, firearmId, mode, distance, bests }, firearms, hasDrillName }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const details = [getFirearmName(firearms, firearmId, t), t(`common.modeLong.${mode}`), distance]
  const hasSeveralShotCounts = new Set(bests.flatMap(best => best.shotCount ?? [])).size > 1

  function getTitle (metric, shotCount) {
    const name = t(`stats.metrics.${metric}.name`)
    return hasSeveralShotCounts && shotCount ? `${name}, ${t('common.shotCount', { count: shotCount })}` : name
  }

  return (
    <Card>
      {hasDrillName && <Text variant="title" color="highlight">{drillType}</Text>}
      <Text color="secondary">{joinDetails(details)}</Text>
      <View>
        {bests.map(({ metric, shotCount, value, sessionId, day }) => (
          <ListRow
            key={`${metric} ${shotCount}`}
            title={getTitle(metric, shotCount)}
            subtitle={formatDate(parseISO(day))}
            right={<MetricValue metric={metric} value={value} />}
            onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          />
        ))}
      </View>
    </Card>
  )
}

/** With `onLoadMore`, `entries` is incomplete and Show more calls it. */
export function PersonalBestsSection ({ entries, firearms, isAllTime, hasDrillNames, onLoadMore }) {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(INITIAL_CARD_COUNT)
  if (entries.length === 0) return null

  function handleShowMore () {
    setVisibleCount(visibleCount * 2)
    onLoadMore?.()
  }

  return (
    <>
      <SectionTitle>{t(isAllTime ? 'stats.personalBests.title' : 'stats.personalBests.periodTitle')}</SectionTitle>
      {entries.slice(0, visibleCount).map(entry => (
        <PersonalBestCard
          key={`${entry.mode} ${entry.firearmId} ${entry.distance}/${entry.drillKey}`}
          entry={entry}
          firearms={firearms}
          hasDrillName={hasDrillNames}
        />
      ))}
      {(entries.length > visibleCount || onLoadMore) && (
        <Button icon="chevron-down" label={t('stats.personalBests.showMore')} onPress={handleShowMore} />
      )}
    </>
  )
}
