import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { Button, ButtonRow } from '../../../ui/index.js'
import { QuickStartButton } from './QuickStartButton.jsx'

// In a narrower window, an icon would wrap the label of New Session.
const MIN_ICON_WINDOW_WIDTH = 390

export function HomeActions () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const plusIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH && 'plus'
  return (
    <>
      <ButtonRow>
        <Button icon="history" label={t('home.history')} onPress={() => navigation.navigate('History')} />
        <Button icon="chart-line" label={t('home.stats')} onPress={() => navigation.navigate('Stats')} />
      </ButtonRow>
      <ButtonRow>
        <Button icon="pistol" label={t('home.firearms')} onPress={() => navigation.navigate('Firearms')} />
        <Button icon="cog-outline" label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
      </ButtonRow>
      <ButtonRow>
        <Button icon="format-list-checks" label={t('routines.title')} onPress={() => navigation.navigate('Routines')} />
        <Button icon={plusIcon} label={t('home.newSession')} onPress={() => navigation.navigate('NewSession')} />
      </ButtonRow>
      <QuickStartButton />
    </>
  )
}
