import { DrillFormScreen } from './DrillFormScreen/DrillFormScreen.jsx'
import { DrillsScreen } from './DrillsScreen/DrillsScreen.jsx'

export const DRILL_SCREENS = {
  DrillForm: DrillFormScreen,
  Drills: DrillsScreen
}
