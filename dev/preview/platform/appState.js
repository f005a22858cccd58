import { appState } from '../../../src/platform/appState.js'
import { skipRepeats } from '../../../src/platform/skipRepeats.js'

/** The app is in the background while its tab is hidden or the simulation says so. */
export function createAppState ({ simulation }) {
  const isActive = () => appState.isActive() && !simulation.getConditions().isInBackground

  return {
    isActive,
    subscribe (listener) {
      const notifyListener = skipRepeats(listener, isActive())
      const unsubscribeCallbacks = [appState, simulation].map(source =>
        source.subscribe(() => notifyListener(isActive()))
      )
      return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe())
    }
  }
}
