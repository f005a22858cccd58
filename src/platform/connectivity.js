import NetInfo from '@react-native-community/netinfo'

import { skipRepeats } from './skipRepeats.js'

export function createConnectivity () {
  // The reachability check polls a Google address on iOS. `configure` drops listeners, so it precedes all
  // subscriptions.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribe (listener) {
      const notifyListener = skipRepeats(listener)
      // `isConnected` is null for an unknown network, where a request may still succeed.
      return NetInfo.addEventListener(({ isConnected }) => notifyListener(isConnected !== false))
    }
  }
}
