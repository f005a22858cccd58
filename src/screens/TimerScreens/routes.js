import { CalibrationScreen } from './CalibrationScreen/CalibrationScreen.jsx'
import { NewSessionScreen } from './NewSessionScreen/NewSessionScreen.jsx'
import { TimerScreen } from './TimerScreen/TimerScreen.jsx'
import { TimerSetupScreen } from './TimerSetupScreen/TimerSetupScreen.jsx'

export const TIMER_SCREENS = {
  Calibration: CalibrationScreen,
  NewSession: NewSessionScreen,
  Timer: TimerScreen,
  TimerSetup: TimerSetupScreen
}
