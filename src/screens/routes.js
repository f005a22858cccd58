import { GuideScreen } from './AccountScreens/GuideScreen/GuideScreen.jsx'
import { SignInCodeScreen } from './AccountScreens/SignInScreen/SignInCodeScreen.jsx'
import { SignInEmailScreen } from './AccountScreens/SignInScreen/SignInEmailScreen.jsx'
import { SignInScreen } from './AccountScreens/SignInScreen/SignInScreen.jsx'
import { DRILL_SCREENS } from './DrillScreens/routes.js'
import { FIREARM_SCREENS } from './FirearmScreens/routes.js'
import { HomeScreen } from './HomeScreen/HomeScreen.jsx'
import { LOG_SCREENS } from './LogScreens/routes.js'
import { ROUTINE_SCREENS } from './RoutineScreens/routes.js'
import { RUN_SCREENS } from './RunScreens/routes.js'
import { SETTINGS_SCREENS } from './SettingsScreens/routes.js'
import { STATS_SCREENS } from './StatsScreens/routes.js'
import { TIMER_SCREENS } from './TimerScreens/routes.js'
import { TRANSFER_SCREENS } from './TransferScreens/routes.js'

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  SignInEmail: SignInEmailScreen,
  SignInCode: SignInCodeScreen
}

export const SIGNED_IN_SCREENS = {
  Guide: GuideScreen,
  Home: HomeScreen,
  ...DRILL_SCREENS,
  ...FIREARM_SCREENS,
  ...LOG_SCREENS,
  ...ROUTINE_SCREENS,
  ...RUN_SCREENS,
  ...SETTINGS_SCREENS,
  ...STATS_SCREENS,
  ...TIMER_SCREENS,
  ...TRANSFER_SCREENS
}
