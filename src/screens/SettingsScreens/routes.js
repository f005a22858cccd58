import { AboutScreen } from './AboutScreen/AboutScreen.jsx'
import { SettingsScreen } from './SettingsScreen/SettingsScreen.jsx'

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  About: AboutScreen
}
