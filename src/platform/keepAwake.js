import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

// Both calls reject on Android when there is no activity, and therefore no window to keep on.
function ignoreMissingActivity () {}

export const keepAwake = {
  activate () {
    activateKeepAwakeAsync().catch(ignoreMissingActivity)
  },

  deactivate () {
    deactivateKeepAwake().catch(ignoreMissingActivity)
  }
}
