import { ExportScreen } from './ExportScreen/ExportScreen.jsx'
import { ImportScreen } from './ImportScreen/ImportScreen.jsx'

export const TRANSFER_SCREENS = {
  Export: ExportScreen,
  Import: ImportScreen
}
