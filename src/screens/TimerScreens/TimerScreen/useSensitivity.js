import { useDispatch, useSelector } from 'react-redux'

import { selectDefaultSensitivity } from '../../../store/settings/index.js'
import { useCalibrationStatusQuery } from '../../../store/calibrations/index.js'
import { overrideSensitivity, selectSensitivityOverride } from '../../../store/timer/index.js'

/** The slider's value for a session: the one last set with it, else the calibrated one, else the mode's default. */
export function useSensitivity ({ id: sessionId, firearmId, mode }) {
  const dispatch = useDispatch()
  const overriddenSensitivity = useSelector(state => selectSensitivityOverride(state, { firearmId, mode }))
  const calibratedSensitivity = useCalibrationStatusQuery(sessionId).data?.sensitivity
  const defaultSensitivity = useSelector(state => selectDefaultSensitivity(state, mode))

  return {
    sensitivity: overriddenSensitivity ?? calibratedSensitivity ?? defaultSensitivity,
    setSensitivity: sensitivity => dispatch(overrideSensitivity({ firearmId, mode, sensitivity }))
  }
}
