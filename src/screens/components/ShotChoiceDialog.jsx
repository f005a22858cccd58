import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getCountedShots, getExpectedShotCount, getRunSounds } from '../../domain/shots.js'
import { confirmShots } from '../../store/runs/index.js'
import { useSessionQuery } from '../../store/sessions/index.js'
import { useStyles, useTheme } from '../../styles/index.js'
import { convertDbToLevel } from '../../timer/index.js'
import { formatSeconds } from '../../tools/time.js'
import { Button, ButtonRow, Dialog, Icon, Text, TileGrid, TimeText, Touchable } from '../../ui/index.js'
import { useAction } from '../hooks/useAction.js'

function SoundOption ({ sound: { timeMs, peakDb }, role, isSelected, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const color = isSelected ? 'onAccent' : 'text'
  const level = peakDb === null ? 0 : convertDbToLevel(peakDb)
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={t('calibration.question.sound', { seconds: formatSeconds(timeMs) })}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <TimeText timeMs={timeMs} color={color} />
      <View style={styles.levelRow}>
        <Icon name={isSelected ? 'check-bold' : 'volume-medium'} color={color} />
        <View style={styles.track}>
          <View style={[styles.level, { width: `${level * 100}%`, backgroundColor: colors[color] }]} />
        </View>
      </View>
    </Touchable>
  )
}

/** With one expected shot, nothing is preselected, because the counted sound is often holster noise. */
function getInitialTimes (run) {
  const expectedCount = getExpectedShotCount(run)
  if (expectedCount === 1) return []
  const sounds = getRunSounds(run)
  return (sounds.length === expectedCount ? sounds : getCountedShots(run)).map(sound => sound.timeMs)
}

/** Lets the shooter select the shots among the sounds of `run`. `canLearn` is false without their features. */
export function ShotChoiceDialog ({ run, title, canLearn, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { data: session } = useSessionQuery(run.sessionId)
  const [timesMs, setTimesMs] = useState(() => getInitialTimes(run))
  const isSingleChoice = getExpectedShotCount(run) === 1
  const [handleConfirm] = useAction(async shotTimesMs => {
    // A failure's toast would be below the dialog.
    onDismiss()
    await dispatch(confirmShots(run.id, shotTimesMs))
  })

  function handleSelect ({ timeMs }) {
    if (isSingleChoice) setTimesMs([timeMs])
    else setTimesMs(timesMs.includes(timeMs) ? timesMs.filter(value => value !== timeMs) : [...timesMs, timeMs])
  }

  const actions = (
    <ButtonRow>
      <Button label={t('calibration.question.none')} onPress={() => handleConfirm([])} />
      <Button
        variant="primary"
        label={t('calibration.question.confirm', { count: timesMs.length })}
        disabled={timesMs.length === 0}
        onPress={() => handleConfirm(timesMs)}
      />
    </ButtonRow>
  )
  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      <Text color="secondary">
        {t('calibration.question.run', { drill: session?.drillType, number: run.number })}
        {canLearn && ` ${t('calibration.question.learning')}`}
      </Text>
      <TileGrid>
        {getRunSounds(run).map(sound => (
          <SoundOption
            key={sound.timeMs}
            sound={sound}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            isSelected={timesMs.includes(sound.timeMs)}
            onPress={() => handleSelect(sound)}
          />
        ))}
      </TileGrid>
    </Dialog>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    option: { paddingHorizontal: unit * 1.5, borderRadius: radius, backgroundColor: colors.button },
    selected: { backgroundColor: colors.accent },
    levelRow: { flexDirection: 'row', alignItems: 'center', gap: unit / 2, marginTop: -unit * 1.5, marginBottom: 2 },
    // The width is fixed, so that levels compare across options of different widths.
    track: { width: unit * 12 },
    level: { height: unit, borderRadius: unit / 2 }
  }
}
