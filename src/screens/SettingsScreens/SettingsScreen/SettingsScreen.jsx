import { LIMITS } from '@beepmark/protocol'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  SENSITIVITY_SETTING_NAMES,
  THEME_NAMES,
  selectSettings,
  updateSettings
} from '../../../store/settings/index.js'
import { useStyles } from '../../../styles/index.js'
import { ListRow, Screen, SectionTitle, SegmentedControl, Slider, Text } from '../../../ui/index.js'
import { AccountSection } from './components/AccountSection.jsx'
import { StartSignalSection } from './components/StartSignalSection.jsx'

export function SettingsScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const styles = useStyles(createStyles)
  const scrollRef = useRef(null)

  function handleAccountLayout (event) {
    if (!route.params?.isAccountRequested) return
    scrollRef.current.scrollTo({ y: event.nativeEvent.layout.y, animated: false })
    navigation.setParams({ isAccountRequested: false })
  }

  return (
    <Screen title={t('settings.title')} scrollRef={scrollRef}>
      <SectionTitle>{t('settings.detection')}</SectionTitle>
      <Text color="secondary">{t('settings.sensitivityHint')}</Text>
      {Object.entries(SENSITIVITY_SETTING_NAMES).map(([mode, name]) => (
        <Slider
          key={mode}
          label={t(`settings.sensitivity.${mode}`)}
          value={settings[name]}
          min={LIMITS.minSensitivity}
          max={LIMITS.maxSensitivity}
          onChange={sensitivity => dispatch(updateSettings({ [name]: sensitivity }))}
        />
      ))}
      <StartSignalSection settings={settings} />
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <SegmentedControl
        isLabelHidden
        label={t('settings.theme')}
        options={THEME_NAMES.map(name => ({ value: name, label: t(`settings.themeName.${name}`) }))}
        value={settings.theme}
        onChange={theme => dispatch(updateSettings({ theme }))}
      />
      <View>
        <SectionTitle>{t('settings.log')}</SectionTitle>
        <ListRow icon="format-list-bulleted" title={t('drills.title')} onPress={() => navigation.navigate('Drills')} />
        <ListRow icon="tray-arrow-down" title={t('settings.import')} onPress={() => navigation.navigate('Import')} />
        <ListRow icon="tray-arrow-up" title={t('settings.export')} onPress={() => navigation.navigate('Export')} />
        <ListRow
          icon="help-circle-outline"
          title={t('settings.showGuide')}
          onPress={() => navigation.navigate('Guide')}
        />
        <ListRow icon="information-outline" title={t('settings.about')} onPress={() => navigation.navigate('About')} />
      </View>
      <View style={styles.account} onLayout={handleAccountLayout}><AccountSection /></View>
    </Screen>
  )
}

function createStyles ({ unit }) {
  return { account: { gap: unit * 1.5 } }
}
