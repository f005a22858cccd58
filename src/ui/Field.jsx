import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { IconText } from './IconText.jsx'
import { Text } from './Text.jsx'

/**
 * The frame of a form control: its label and optional `valueText` above, an `action` button beside it, its `error` or
 * `hint` below.
 */
export function Field ({ label, valueText, hint, error, action, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <View style={styles.row}>
          <Text color="secondary" style={styles.fill}>{label}</Text>
          {valueText !== undefined && <Text variant="label">{valueText}</Text>}
        </View>
      )}
      {action ? <View style={styles.row}><View style={styles.fill}>{children}</View>{action}</View> : children}
      {Boolean(error) && <IconText icon="alert-circle-outline" color="danger" role="alert">{error}</IconText>}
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
