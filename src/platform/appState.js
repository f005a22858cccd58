import { AppState } from 'react-native'

import { skipRepeats } from './skipRepeats.js'

// iOS reports 'inactive' under Control Center or a permission prompt, where the app keeps running and capturing.
const isForeground = state => state !== 'background'

export const appState = {
  isActive: () => isForeground(AppState.currentState),

  subscribe (listener) {
    const notifyListener = skipRepeats(listener, appState.isActive())
    const subscription = AppState.addEventListener('change', state => notifyListener(isForeground(state)))
    return () => subscription.remove()
  }
}
