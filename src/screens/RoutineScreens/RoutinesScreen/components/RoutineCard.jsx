import { useTranslation } from 'react-i18next'

import { Button, ButtonRow, Card, Text } from '../../../../ui/index.js'
import { describeRoutine, listDrillNames } from '../../describeRoutine.js'

export function RoutineCard ({ routine, onEdit, onStart }) {
  const { t } = useTranslation()
  const getButtonText = action => ({
    label: t(`routines.${action}`),
    'aria-label': t(`routines.${action}Named`, { name: routine.name })
  })
  return (
    <Card>
      <Text variant="title">{routine.name}</Text>
      <Text variant="label" color="highlight">{describeRoutine(routine, t)}</Text>
      <Text color="secondary" numberOfLines={2}>{listDrillNames(routine)}</Text>
      <ButtonRow>
        <Button icon="pencil-outline" onPress={onEdit} {...getButtonText('edit')} />
        <Button icon="play" onPress={onStart} {...getButtonText('start')} />
      </ButtonRow>
    </Card>
  )
}
