import { FirearmFormScreen } from './FirearmFormScreen/FirearmFormScreen.jsx'
import { FirearmsScreen } from './FirearmsScreen/FirearmsScreen.jsx'

export const FIREARM_SCREENS = {
  FirearmForm: FirearmFormScreen,
  Firearms: FirearmsScreen
}
