import { ExportScreen } from './ExportScreen/ExportScreen.jsx'
import { CalibrationScreen } from './CalibrationScreen/CalibrationScreen.jsx'
import { HomeScreen } from './HomeScreen/HomeScreen.jsx'
import { TimerScreen } from './TimerScreen/TimerScreen.jsx'
import { TimerSetupScreen } from './TimerSetupScreen/TimerSetupScreen.jsx'
import { ImportScreen } from './ImportScreen/ImportScreen.jsx'
import { SignInCodeScreen } from './SignInScreen/SignInCodeScreen.jsx'
import { SignInEmailScreen } from './SignInScreen/SignInEmailScreen.jsx'
import { SignInScreen } from './SignInScreen/SignInScreen.jsx'

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  SignInEmail: SignInEmailScreen,
  SignInCode: SignInCodeScreen
}

export const SIGNED_IN_SCREENS = {
  Home: HomeScreen,
  Timer: TimerScreen,
  TimerSetup: TimerSetupScreen,
  Calibration: CalibrationScreen,
  Import: ImportScreen,
  Export: ExportScreen
}
