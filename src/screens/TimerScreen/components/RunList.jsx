import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'
import { RunRow } from '../../components/RunRow.jsx'

// New runs are prepended, and keeping the old rows in position would scroll the time off the screen.
const POSITION_OPTIONS = { disabled: true }

const getRunKey = run => run.id

/** The session's runs, newest first, scrolling together with `children` above them. */
export function RunList ({ ref, runs, disabled, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const newestFirstRuns = useMemo(() => [...runs].reverse(), [runs])

  return (
    <FlashList
      ref={ref}
      data={newestFirstRuns}
      keyExtractor={getRunKey}
      renderItem={({ item, index }) => <RunRow run={item} isHighlighted={index === 0} disabled={disabled} />}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={disabled ? null : <Text color="secondary" align="center" style={styles.empty}>{t('timer.noRuns')}</Text>}
    />
  )
}

function createStyles ({ colors, unit }) {
  return {
    header: { gap: unit, borderBottomWidth: 1, borderColor: colors.divider },
    empty: { padding: unit * 2 }
  }
}
