import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { MIN_SESSION_COUNT } from '../../../domain/progress/samples.js'
import { usePlatform } from '../../../platformContext.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import {
  saveStatsSelection,
  useDefaultStatsModeQuery,
  useMetricStatsQuery,
  usePersonalBestsQuery,
  usePracticeVolumeQuery,
  usePracticedDrillsQuery,
  useStatsQuery,
  useStatsSelectionQuery
} from '../../../store/stats/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { EmptyState, Screen, Text, showToast } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { PersonalBestsSection } from '../components/PersonalBestsSection.jsx'
import { ChartCard } from './components/ChartCard.jsx'
import { ConsistencySection } from './components/ConsistencySection.jsx'
import { DrillsSection } from './components/DrillsSection.jsx'
import { PracticeSection } from './components/PracticeSection.jsx'
import { StatsFilters } from './components/StatsFilters.jsx'
import { SummaryTiles } from './components/SummaryTiles.jsx'
import { createDefaultDateRange, getDateBounds } from './dateRanges.js'

function FilteredStats ({ defaultMode, savedSelection, firearms }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isLogIncomplete = useIsLogIncomplete()
  const now = usePlatform().clock.getTime()
  const [initialMode] = useState(defaultMode)
  const [selection, setSelection] = useState(savedSelection)
  const [metric, setMetric] = useState(null)
  const [isLatestDrillOnly, setIsLatestDrillOnly] = useState(true)

  const { dateRange = createDefaultDateRange(now), mode = initialMode, firearmId = null, drillKey = null } = selection
  const filter = { mode, firearmId, drillKey, ...getDateBounds(dateRange, now) }
  const queries = [
    useStatsQuery(filter),
    useMetricStatsQuery({ filter, metric }),
    usePracticeVolumeQuery(filter),
    usePersonalBestsQuery({ ...filter, isLatestDrillOnly }),
    usePracticedDrillsQuery()
  ]
  const emptyMessage = t(Object.values(filter).some(Boolean) ? 'stats.empty.filteredMessage' : 'stats.empty.message')

  function updateSelection (changes) {
    const nextSelection = { ...selection, ...changes }
    setSelection(nextSelection)
    dispatch(saveStatsSelection(nextSelection)).catch(() => showToast(t('common.errors.actionFailed')))
  }

  const footer = <StatsFilters filter={filter} dateRange={dateRange} onChange={updateSelection} />
  return (
    <Screen title={t('stats.title')} footer={footer}>
      <QueryBoundary queries={queries}>
        {(stats, metricStats, volume, bests, drills) => {
          const hasEnoughData = volume.sessionCount >= MIN_SESSION_COUNT
          const hasMoreBests = isLatestDrillOnly && !drillKey && drills.length > 1
          return (
            <>
              <IncompleteLogNotice />
              {!hasEnoughData && !isLogIncomplete && (
                <EmptyState icon="chart-line" title={t('stats.empty.title')} message={emptyMessage} />
              )}
              {hasEnoughData && (
                <>
                  <SummaryTiles stats={stats} metricStats={metricStats} isMixed={mode === null} />
                  <ChartCard metricStats={metricStats} selectedMetric={metric} onMetricChange={setMetric} />
                  {stats.bestFirstShotMs === null && <Text color="secondary">{t('stats.noFirstShots')}</Text>}
                </>
              )}
              <DrillsSection drills={drills} filter={filter} />
              {hasEnoughData && <ConsistencySection {...metricStats} />}
              <PracticeSection stats={stats} volume={volume} firearms={firearms} />
              {hasEnoughData && (
                <PersonalBestsSection
                  hasDrillNames
                  entries={bests}
                  firearms={firearms}
                  isAllTime={!filter.firstDay}
                  onLoadMore={hasMoreBests ? () => setIsLatestDrillOnly(false) : null}
                />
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
  const queries = [useDefaultStatsModeQuery(), useStatsSelectionQuery(), useFirearmsQuery()]
  return (
    <QueryBoundary queries={queries} screenTitle={t('stats.title')}>
      {(defaultMode, savedSelection, firearms) => (
        <FilteredStats defaultMode={defaultMode} savedSelection={savedSelection} firearms={firearms} />
      )}
    </QueryBoundary>
  )
}
