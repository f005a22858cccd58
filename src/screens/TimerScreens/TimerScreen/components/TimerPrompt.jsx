import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'

/** The one prompt below the display while no run is active. It never blocks Start. */
export function TimerPrompt ({ runs, set }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  if (runs.length > 0 || set) return null
  return <Text color="secondary" align="center" style={styles.prompt}>{t('timer.noRuns')}</Text>
}

function createStyles ({ unit }) {
  return { prompt: { paddingTop: unit } }
}
