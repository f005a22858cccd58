import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useDrillQuery } from '../../../../store/drills/index.js'
import { getSetProgress, selectIsRunActive } from '../../../../store/timer/index.js'
import { useIsShortScreen, useStyles } from '../../../../styles/index.js'
import { getRepetitionParMs } from '../../../../timer/index.js'
import { Card, HeroTime, Text } from '../../../../ui/index.js'
import { getDrillDescription } from '../../../components/describeSetup.js'
import { RepetitionProgress } from './RepetitionProgress.jsx'
import { Stack } from './Stack.jsx'
import { ContextLine, PhaseTitle } from './StatusLine.jsx'

/** The repetition and the par of untimed practice. */
export function ParOnlyDisplay ({ session, runs, routineProgress, set }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isShortScreen = useIsShortScreen()
  const isRunActive = useSelector(selectIsRunActive)
  const { currentData: drill } = useDrillQuery(session.drillType)
  const description = drill && getDrillDescription(drill, t)
  const { finishedCount } = getSetProgress(session, runs, set?.runIds ?? [])

  return (
    <Stack>
      <ContextLine session={session} routineProgress={routineProgress} />
      {set || isRunActive ? <PhaseTitle /> : <Text variant="display" align="center">{t('setup.parOnly')}</Text>}
      {session.setup.repetitionCount > 1 && <RepetitionProgress isLarge session={session} runs={runs} set={set} />}
      <Card style={isShortScreen && styles.shortCard}>
        <Text color="secondary" align="center">{t('timer.par')}</Text>
        <HeroTime label={t('timer.par')} timeMs={getRepetitionParMs(session.setup, finishedCount)} />
      </Card>
      {Boolean(description) && <Text color="secondary" align="center">{description}</Text>}
    </Stack>
  )
}

function createStyles ({ unit }) {
  return { shortCard: { gap: 0, paddingTop: unit / 2, paddingBottom: unit } }
}
