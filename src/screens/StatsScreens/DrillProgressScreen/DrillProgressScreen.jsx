import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getDrillKey } from '../../../domain/drillNames.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { startDrill } from '../../../store/sessions/index.js'
import { useDrillProgressQuery, usePersonalBestsQuery } from '../../../store/stats/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { preloadTimer } from '../../../store/timer/index.js'
import { Button, EmptyState, Screen } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useToday } from '../../hooks/useToday.js'
import { PersonalBestsSection } from '../components/PersonalBestsSection.jsx'
import { FirearmsSection } from './components/FirearmsSection.jsx'
import { OptionsButton } from './components/OptionsButton.jsx'
import { PeriodSection } from './components/PeriodSection.jsx'
import { ParCard, TrendCard } from './components/ProgressCards.jsx'
import { WeaknessCard } from './components/WeaknessCard.jsx'

/** Route parameters: `drillType`, and optionally the `sessionId` or `mode` that the page opens on. */
export function DrillProgressScreen ({ navigation, route: { params: { drillType, sessionId, mode } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const today = useToday()
  const isLogIncomplete = useIsLogIncomplete()
  const [selection, setSelection] = useState({})
  const drillKey = getDrillKey(drillType)
  const progressQuery = useDrillProgressQuery({ drillKey, today, sessionId, mode, ...selection })
  const queries = [progressQuery, usePersonalBestsQuery({ drillKey }), useFirearmsQuery()]

  // The reset unmounts this screen and Stats, which would otherwise reload after each saved run.
  const [handlePractice] = useAction(async () => {
    const session = await dispatch(startDrill({ drillType, mode: progressQuery.data?.mode }))
    await dispatch(preloadTimer(session.id))
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Timer', params: { sessionId: session.id } }] })
  })

  function renderProgress (progress, bests, firearms) {
    if (!progress) {
      return !isLogIncomplete &&
        <EmptyState icon="chart-line" title={t('stats.drill.emptyTitle')} message={t('stats.drill.emptyMessage')} />
    }
    const { variant, timed, par } = progress
    const parCard = par && <ParCard {...par} variant={variant} />
    return (
      <>
        {progress.isParOnly && parCard}
        {timed && <TrendCard {...timed} firearms={firearms} />}
        {timed?.weakness && <WeaknessCard {...timed.weakness} />}
        {timed && <PeriodSection {...timed.periods} mode={timed.mode} variant={variant} firearms={firearms} />}
        {!progress.isParOnly && parCard}
        {timed && firearms.length > 1 && <FirearmsSection gaps={timed.firearmGaps} firearms={firearms} />}
        <PersonalBestsSection isAllTime entries={bests} firearms={firearms} />
      </>
    )
  }

  const optionsButton = progressQuery.data &&
    <OptionsButton progress={progressQuery.data} onChange={changes => setSelection({ ...selection, ...changes })} />
  const footer = <Button isLarge variant="primary" label={t('stats.drill.practice')} onPress={handlePractice} />
  return (
    <Screen title={drillType} headerRight={optionsButton} footer={footer}>
      <IncompleteLogNotice />
      <QueryBoundary queries={queries}>{renderProgress}</QueryBoundary>
    </Screen>
  )
}
