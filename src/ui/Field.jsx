import { useContext, useEffect, useRef } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { RevealFieldContext } from './fieldScrolling.js'
import { IconText } from './IconText.jsx'
import { Text } from './Text.jsx'

/**
 * The frame of a form control: its label and optional `valueText` above, an `action` button beside it, its `error` or
 * `hint` below. It scrolls into view when `error` appears, and again if `submitCount` changes while it remains.
 */
export function Field ({ label, valueText, hint, error, submitCount, action, children }) {
  const styles = useStyles(createStyles)
  const revealField = useContext(RevealFieldContext)
  const viewRef = useRef(null)
  const hasError = Boolean(error)

  useEffect(() => {
    if (hasError) revealField?.(viewRef.current)
  }, [hasError, submitCount, revealField])

  return (
    <View ref={viewRef} style={styles.field}>
      {Boolean(label) && (
        <View style={styles.row}>
          <Text color="secondary" style={styles.fill}>{label}</Text>
          {valueText !== undefined && <Text variant="label">{valueText}</Text>}
        </View>
      )}
      {action ? <View style={styles.row}><View style={styles.fill}>{children}</View>{action}</View> : children}
      {hasError && <IconText icon="alert-circle-outline" color="danger" role="alert">{error}</IconText>}
      {!error && Boolean(hint) && <Text color="secondary">{hint}</Text>}
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    field: { width: '100%', gap: unit / 2 },
    row: { flexDirection: 'row', gap: unit },
    fill: { flex: 1 }
  }
}
