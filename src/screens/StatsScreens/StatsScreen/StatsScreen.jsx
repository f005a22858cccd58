import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../platformContext.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import {
  MIN_SESSION_COUNT,
  useDefaultStatsModeQuery,
  useMetricStatsQuery,
  usePersonalBestsQuery,
  usePracticeVolumeQuery,
  useStatsQuery
} from '../../../store/stats/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { useIsShortScreen } from '../../../styles/index.js'
import { EmptyState, Screen } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { ChartCard } from './components/ChartCard.jsx'
import { ConsistencySection } from './components/ConsistencySection.jsx'
import { PersonalBestsSection } from './components/PersonalBestsSection.jsx'
import { PracticeSection } from './components/PracticeSection.jsx'
import { ModeFilter, SessionFilters } from './components/StatsFilters.jsx'
import { SummaryTiles } from './components/SummaryTiles.jsx'
import { createDefaultDateRange, getDateBounds } from './dateRanges.js'

function FilteredStats ({ defaultMode, firearms }) {
  const { t } = useTranslation()
  // On a short screen, three pinned rows of filters would leave too little height for the chart.
  const areFiltersPinned = !useIsShortScreen()
  const isLogIncomplete = useIsLogIncomplete()
  const now = usePlatform().clock.getTime()
  const [selection, setSelection] = useState({
    mode: defaultMode,
    firearmId: null,
    drillKey: null,
    dateRange: createDefaultDateRange(now)
  })
  const [metric, setMetric] = useState('firstShot')

  const { dateRange, ...selectedFields } = selection
  const filter = { ...selectedFields, ...getDateBounds(dateRange, now) }
  const queries = [
    useStatsQuery(filter),
    useMetricStatsQuery({ filter, metric }),
    usePracticeVolumeQuery(filter),
    usePersonalBestsQuery(filter)
  ]

  const filterProps = { selection, updateSelection: changes => setSelection({ ...selection, ...changes }) }
  const sessionFilters = <SessionFilters {...filterProps} />
  const emptyMessage = t(Object.values(filter).some(Boolean) ? 'stats.empty.filteredMessage' : 'stats.empty.message')

  return (
    <Screen title={t('stats.title')} footer={<><ModeFilter {...filterProps} />{areFiltersPinned && sessionFilters}</>}>
      <QueryBoundary queries={queries}>
        {(stats, metricStats, volume, personalBests) => {
          const hasEnoughData = stats.sessionCount >= MIN_SESSION_COUNT
          return (
            <>
              <IncompleteLogNotice />
              {hasEnoughData && <SummaryTiles stats={stats} isMixed={filter.mode === null} />}
              {!hasEnoughData && !isLogIncomplete && (
                <EmptyState icon="chart-line" title={t('stats.empty.title')} message={emptyMessage} />
              )}
              {hasEnoughData && (
                <ChartCard metricStats={metricStats} selectedMetric={metric} onMetricChange={setMetric} />
              )}
              {!areFiltersPinned && sessionFilters}
              {hasEnoughData && <ConsistencySection {...metricStats} />}
              <PracticeSection stats={stats} volume={volume} firearms={firearms} />
              {hasEnoughData && (
                <PersonalBestsSection entries={personalBests} firearms={firearms} isAllTime={!filter.firstDay} />
              )}
            </>
          )
        }}
      </QueryBoundary>
    </Screen>
  )
}

export function StatsScreen () {
  const { t } = useTranslation()
  const queries = [useDefaultStatsModeQuery(), useFirearmsQuery()]
  return (
    <QueryBoundary queries={queries} screenTitle={t('stats.title')}>
      {(defaultMode, firearms) => <FilteredStats defaultMode={defaultMode} firearms={firearms} />}
    </QueryBoundary>
  )
}
