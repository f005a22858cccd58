import { useNavigation } from '@react-navigation/native'
import { range } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { useIsShortScreen } from '../../../styles/index.js'
import { Button, ButtonRow } from '../../../ui/index.js'
import { QuickStartButton } from './QuickStartButton.jsx'

// Below this width, the New Session label wraps if the button has an icon.
const MIN_ICON_WINDOW_WIDTH = 390

const LINKS = [
  { routeName: 'History', labelKey: 'home.history', icon: 'history' },
  { routeName: 'Stats', labelKey: 'home.stats', icon: 'chart-line' },
  { routeName: 'Firearms', labelKey: 'home.firearms', icon: 'pistol' },
  { routeName: 'Settings', labelKey: 'home.settings', icon: 'cog-outline' },
  { routeName: 'Routines', labelKey: 'routines.title', icon: 'format-list-checks' },
  { routeName: 'NewSession', labelKey: 'home.newSession', icon: 'plus', minIconWindowWidth: MIN_ICON_WINDOW_WIDTH }
]

export function HomeActions () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  // On a short screen, three columns free height for the cards. They fit neither icons nor labels at fontScale > 1.
  const columnCount = useIsShortScreen() && fontScale <= 1 ? 3 : 2

  const buttons = LINKS.map(({ routeName, labelKey, icon, minIconWindowWidth = 0 }) => (
    <Button
      key={routeName}
      icon={columnCount === 2 && width >= minIconWindowWidth && icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(routeName)}
    />
  ))

  return (
    <>
      {range(0, buttons.length, columnCount).map(index => (
        <ButtonRow key={index}>{buttons.slice(index, index + columnCount)}</ButtonRow>
      ))}
      <QuickStartButton />
    </>
  )
}
