import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Card, Text } from '../../../../ui/index.js'
import { GuideIllustration } from './GuideIllustration.jsx'

export function GuideCard ({ step }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.illustration}><GuideIllustration step={step} /></View>
        <Text variant="display" role="heading" align="center">{t(`guide.${step}.title`)}</Text>
        <Text color="secondary" align="center">{t(`guide.${step}.message`)}</Text>
      </Card>
    </ScrollView>
  )
}

function createStyles ({ unit }) {
  return {
    page: { flexGrow: 1, paddingHorizontal: unit * 2 },
    card: { flexGrow: 1, justifyContent: 'center', gap: unit * 1.5 },
    illustration: { height: unit * 24 }
  }
}
