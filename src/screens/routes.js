import { ExportScreen } from './ExportScreen/ExportScreen.jsx'
import { HomeScreen } from './HomeScreen/HomeScreen.jsx'
import { ImportScreen } from './ImportScreen/ImportScreen.jsx'

export const SIGNED_OUT_SCREENS = {
}

export const SIGNED_IN_SCREENS = {
  Home: HomeScreen,
  Import: ImportScreen,
  Export: ExportScreen
}
