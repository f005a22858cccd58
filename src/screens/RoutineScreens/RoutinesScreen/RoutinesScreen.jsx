import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getPreselectedFirearmId } from '../../../domain/firearms.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { startRoutine, useRoutinesQuery } from '../../../store/routines/index.js'
import { useQuickStartTemplateQuery } from '../../../store/sessions/index.js'
import { Button, ButtonRow, Screen } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { RoutineProgressCard } from '../../components/RoutineProgressCard.jsx'
import { FirearmField } from '../../components/SessionFields.jsx'
import { useRoutineStart } from '../../hooks/useRoutineStart.js'
import { RoutineCard } from './components/RoutineCard.jsx'

export function RoutinesScreen ({ navigation }) {
  const { t } = useTranslation()
  const footer = (
    <ButtonRow>
      <Button label={t('routines.fromPastDay')} onPress={() => navigation.navigate('PastPractices')} />
      <Button variant="primary" label={t('routines.add')} onPress={() => navigation.navigate('RoutineForm')} />
    </ButtonRow>
  )
  return (
    <Screen title={t('routines.title')} footer={footer}>
      <IncompleteLogNotice />
      <RoutineProgressCard />
      <QueryBoundary queries={[useRoutinesQuery(), useQuickStartTemplateQuery(), useFirearmsQuery()]}>
        {(routines, template, firearms) => (
          <RoutineList
            routines={routines}
            firearmId={getPreselectedFirearmId(template, firearms)}
            navigation={navigation}
          />
        )}
      </QueryBoundary>
    </Screen>
  )
}

function RoutineList ({ routines, firearmId, navigation }) {
  const openRoutine = useRoutineStart()
  const { control, getValues } = useForm({ defaultValues: { firearmId } })

  function renderCard (routine) {
    const routineId = routine.id ?? routine.builtInKey
    return (
      <RoutineCard
        key={routineId}
        routine={routine}
        onEdit={() => navigation.navigate('RoutineForm', { routineId })}
        onStart={() => openRoutine(startRoutine(routine, getValues('firearmId')))}
      />
    )
  }

  return (
    <>
      <FirearmField control={control} />
      {routines.map(renderCard)}
    </>
  )
}
