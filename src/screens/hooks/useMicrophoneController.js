import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'

/**
 * Keeps the controller of `openController` (`openTimer` or `openCalibration`) open while the screen is focused.
 * `callbacks` must keep its identity between renders. `fault` is 'denied', 'muted', 'failed' or null.
 */
export function useMicrophoneController (openController, callbacks) {
  const dispatch = useDispatch()
  const controllerRef = useRef(null)
  const level = useSharedValue(0)
  const [status, setStatus] = useState(null)

  useFocusEffect(useCallback(() => {
    controllerRef.current = dispatch(
      openController({ ...callbacks, onStatusChange: setStatus, onLevel: value => level.set(value) })
    )
    return controllerRef.current.close
  }, [callbacks, dispatch, level, openController]))

  return { controllerRef, level, isOpen: status === 'open', fault: status === 'open' ? null : status }
}
