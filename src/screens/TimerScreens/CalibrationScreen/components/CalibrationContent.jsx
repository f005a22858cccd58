import { range } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { CALIBRATION_RUN_COUNT } from '../../../../timer/index.js'
import { Card, Icon, IconText, Text } from '../../../../ui/index.js'

const RUN_STATE_ICONS = {
  detected: { name: 'check-bold', color: 'onAccent' },
  undetected: { name: 'close', color: 'danger' }
}
const FAILURE_ICONS = {
  tooFewShots: 'ear-hearing-off',
  tooQuiet: 'volume-low',
  inconsistent: 'not-equal-variant',
  interrupted: 'phone-alert-outline',
  toneFailed: 'volume-off',
  saveFailed: 'content-save-alert-outline'
}

function CalibrationInstructions ({ mode }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.centered}>
      <Text variant="title" align="center">{t(`calibration.heading.${mode}`)}</Text>
      <Card style={styles.steps}>
        <IconText icon="cellphone">{t('calibration.steps.phone')}</IconText>
        <IconText icon="crosshairs">{t(`calibration.steps.aim.${mode}`)}</IconText>
        <IconText icon="volume-high">{t(`calibration.steps.fire.${mode}`)}</IconText>
      </Card>
    </View>
  )
}

/** `state` is 'pending', 'current', 'detected' or 'undetected'. */
function RunMarker ({ number, state }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const label = t(`calibration.beep.${state}`, { number })
  return (
    <View accessible role="img" aria-label={label} style={[styles.marker, styles[state]]}>
      {state in RUN_STATE_ICONS
        ? <Icon {...RUN_STATE_ICONS[state]} size="large" />
        : <Text variant="display" color={state === 'current' ? 'highlight' : 'secondary'}>{number}</Text>}
    </View>
  )
}

function RunPrompt ({ mode, progress: { phase, runStates } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const states = [...runStates, phase === 'detected' ? 'detected' : 'current']
  return (
    <View style={styles.centered}>
      <View style={styles.markers}>
        {range(CALIBRATION_RUN_COUNT).map(index => (
          <RunMarker key={index} number={index + 1} state={states[index] ?? 'pending'} />
        ))}
      </View>
      <Text variant="display" color={phase === 'listening' ? 'highlight' : 'text'} align="center">
        {t(`calibration.prompt.${mode}.${phase}.title`)}
      </Text>
      <Text color="secondary" align="center">{t(`calibration.prompt.${mode}.${phase}.message`)}</Text>
    </View>
  )
}

function CalibrationResult ({ role, icon, color, title, message, note }) {
  const styles = useStyles(createStyles)
  return (
    <View role={role} style={styles.centered}>
      <Icon name={icon} color={color} size="huge" />
      <Text variant="title" color={color} align="center">{title}</Text>
      <Text align="center">{message}</Text>
      {Boolean(note) && <Text color="secondary" align="center">{note}</Text>}
    </View>
  )
}

/** The instructions, the prompt of the run in progress, or the outcome. `progress` is that of openCalibration. */
export function CalibrationContent ({ session: { mode }, progress, hasCalibration }) {
  const { t } = useTranslation()
  if (!progress) return <CalibrationInstructions mode={mode} />
  const { phase, reason, sensitivity } = progress
  if (phase === 'saved') {
    return (
      <CalibrationResult
        role="status"
        icon="check-circle-outline"
        color="success"
        title={t('calibration.saved.title')}
        message={t(`calibration.saved.${mode}`)}
        note={t('calibration.saved.sensitivity', { sensitivity })}
      />
    )
  }
  if (phase !== 'failed') return <RunPrompt mode={mode} progress={progress} />
  return (
    <CalibrationResult
      role="alert"
      icon={FAILURE_ICONS[reason]}
      color="danger"
      title={t(`calibration.failure.${reason}.title`)}
      message={t(`calibration.failure.${reason}.message`)}
      note={hasCalibration && t('calibration.unchanged')}
    />
  )
}

function createStyles ({ colors, unit }) {
  return {
    centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: unit },
    steps: { alignSelf: 'stretch', gap: unit * 1.5 },
    markers: { flexDirection: 'row', gap: unit * 2, marginBottom: unit * 3 },
    marker: {
      width: unit * 11,
      height: unit * 11,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: unit * 5.5,
      borderWidth: unit / 2,
      borderColor: colors.divider
    },
    current: { borderColor: colors.highlight },
    detected: { borderColor: colors.accent, backgroundColor: colors.accent },
    undetected: { borderColor: colors.danger }
  }
}
