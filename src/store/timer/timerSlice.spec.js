import { buildSession, createTestStore } from '../../../test/fakes/index.js'
import { updateSettings } from '../settings/index.js'
import { saveCalibration } from '../calibrations/index.js'
import { overrideSensitivity, selectSensitivityOverride } from './index.js'

test('a sensitivity override applies per firearm and mode, until a calibration or new default resets it', async () => {
  const { dispatch, store } = await createTestStore()
  const keys = [{ firearmId: null, mode: 'live' }, { firearmId: 'a', mode: 'live' }, { firearmId: 'a', mode: 'dry' }]
  const getOverrides = () => keys.map(key => selectSensitivityOverride(store.getState(), key))
  keys.forEach((key, index) => dispatch(overrideSensitivity({ ...key, sensitivity: index + 1 })))

  dispatch(updateSettings({ beepLatencyMs: 80 }))
  expect(getOverrides()).toEqual([1, 2, 3])
  await dispatch(saveCalibration(buildSession({ ...keys[1], isGuest: false }), { sensitivity: 7 }))
  expect(getOverrides()).toEqual([1, null, 3])
  dispatch(updateSettings({ drySensitivity: 9 }))
  expect(getOverrides()).toEqual([1, null, null])
})
