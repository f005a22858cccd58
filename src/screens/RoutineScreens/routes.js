import { PastPracticesScreen } from './PastPracticesScreen/PastPracticesScreen.jsx'
import { RoutineFormScreen } from './RoutineFormScreen/RoutineFormScreen.jsx'
import { RoutinesScreen } from './RoutinesScreen/RoutinesScreen.jsx'
import { RoutineStepScreen } from './RoutineStepScreen/RoutineStepScreen.jsx'

export const ROUTINE_SCREENS = {
  PastPractices: PastPracticesScreen,
  RoutineForm: RoutineFormScreen,
  Routines: RoutinesScreen,
  RoutineStep: RoutineStepScreen
}
