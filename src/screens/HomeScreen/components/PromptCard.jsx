import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, Icon, Text } from '../../../ui/index.js'

export function PromptCard ({ icon, title, message, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name={icon} color="highlight" size="large" />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text color="secondary">{message}</Text>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Card>
  )
}

function createStyles ({ unit }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5 },
    text: { flex: 1 }
  }
}
