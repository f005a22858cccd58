import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSignOutReason } from '../../../store/account/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, Icon, Notice, Screen, Text } from '../../../ui/index.js'
import { BrandMark } from './components/BrandMark.jsx'

const FEATURE_ICONS = { timer: 'microphone-outline', stats: 'chart-line', sync: 'cloud-check-outline' }
const SIGN_OUT_TONES = { sign_in_expired: 'error', account_deleted: 'info' }

export function SignInScreen ({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const signOutReason = useSelector(selectSignOutReason)
  const footer = (
    <Button
      variant="primary"
      label={t('account.welcome.continue')}
      onPress={() => navigation.navigate('SignInEmail')}
    />
  )

  const featureList = (
    <View style={styles.featureList}>
      {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
        <View key={name} style={styles.feature}>
          <Icon name={icon} color="highlight" />
          <Text style={styles.featureText}>{t(`account.welcome.${name}`)}</Text>
        </View>
      ))}
    </View>
  )

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <View style={styles.brand}>
          <BrandMark />
          <Text variant="display" role="heading">
            {t('common.appName')}
          </Text>
          <Text color="secondary" align="center" style={styles.tagline}>
            {t('account.welcome.tagline')}
          </Text>
        </View>
        {signOutReason ? (
          <Notice tone={SIGN_OUT_TONES[signOutReason]} message={t(`account.signOutReasons.${signOutReason}`)} />
        ) : (
          featureList
        )}
      </View>
    </Screen>
  )
}

function createStyles ({ unit }) {
  return {
    content: { flexGrow: 1, justifyContent: 'center', gap: unit * 5, paddingTop: unit * 2 },
    brand: { alignItems: 'center', gap: unit },
    tagline: { maxWidth: unit * 33 },
    featureList: { alignSelf: 'center', maxWidth: '100%', gap: unit * 2 },
    feature: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5 },
    featureText: { flexShrink: 1 }
  }
}
