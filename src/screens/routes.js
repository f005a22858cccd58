import { HomeScreen } from './HomeScreen/HomeScreen.jsx'

export const SIGNED_OUT_SCREENS = {
}

export const SIGNED_IN_SCREENS = {
  Home: HomeScreen
}
