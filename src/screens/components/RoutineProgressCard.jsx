import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { endRoutine, resumeRoutine, useRoutineProgressQuery } from '../../store/routines/index.js'
import { selectSessionSet } from '../../store/timer/index.js'
import { useStyles } from '../../styles/index.js'
import { Card, ConfirmDialog, Icon, IconButton, Text } from '../../ui/index.js'
import { useAction } from '../hooks/useAction.js'
import { useRoutineStart } from '../hooks/useRoutineStart.js'

/** Resumes or ends the routine in progress. It renders nothing if there is none. */
export function RoutineProgressCard () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const openRoutine = useRoutineStart()
  const { data: progress } = useRoutineProgressQuery()
  const isSetPaused = useSelector(state => selectSessionSet(state, progress?.sessionId)?.hasEnded === false)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const [handleEnd] = useAction(() => dispatch(endRoutine()))
  if (!progress) return null
  const { routine: { name, steps }, step: { drillType }, stepIndex } = progress

  return (
    <Card style={styles.card}>
      <Card style={styles.resumeButton} onPress={() => openRoutine(resumeRoutine({ isSetPaused }))}>
        <Icon name="play-circle" color="highlight" size="large" />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>{t('routines.resume', { name })}</Text>
          <Text color="secondary" numberOfLines={2}>
            {t('routines.position', { number: stepIndex + 1, total: steps.length, drillType })}
          </Text>
        </View>
      </Card>
      <IconButton icon="close" label={t('routines.end.action')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('routines.end.title')}
          message={t('routines.end.message')}
          confirmLabel={t('routines.end.action')}
          onConfirm={handleEnd}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  )
}

function createStyles ({ unit }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
    resumeButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: unit, paddingRight: 0 },
    text: { flex: 1 }
  }
}
