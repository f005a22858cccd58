import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectDefaultSensitivity } from '../../../store/settings/index.js'
import { useCalibratedSensitivityQuery } from '../../../store/timer/index.js'

/** The slider's value: the calibrated sensitivity, else the default. A manual change holds until the next calibration. */
export function useSensitivity ({ firearmId, mode }) {
  const defaultSensitivity = useSelector(state => selectDefaultSensitivity(state, mode))
  const { data: calibratedSensitivity, fulfilledTimeStamp, isLoading } = useCalibratedSensitivityQuery({ firearmId, mode })
  const [override, setOverride] = useState(null)
  const isOverridden = override !== null && override.fulfilledTimeStamp === fulfilledTimeStamp

  return {
    sensitivity: isOverridden ? override.sensitivity : calibratedSensitivity ?? defaultSensitivity,
    setSensitivity: sensitivity => setOverride({ sensitivity, fulfilledTimeStamp }),
    isLoading
  }
}
