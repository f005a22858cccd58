import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Card, Icon, Text } from '../../ui/index.js'

/** A card of one tap target's height that opens an optional step. `isHighlighted` marks an open question. */
export function PromptCard ({ icon, title, detail, isHighlighted, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]} onPress={onPress}>
      <Icon name={icon} color="highlight" />
      <View style={styles.lines}>
        <Text variant="label" color={isHighlighted ? 'highlight' : 'text'}>{title}</Text>
        <Text color="secondary" numberOfLines={1}>{detail}</Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  )
}

function createStyles ({ colors, unit }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: unit, paddingVertical: unit / 2, paddingRight: 0 },
    highlighted: { borderWidth: 2, borderColor: colors.highlight },
    lines: { flex: 1 }
  }
}
