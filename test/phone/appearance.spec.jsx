import { NativeModules } from 'react-native'

import { updateSettings } from '../../src/store/settings/index.js'
import { dispatchAction, launchApp } from './appDriver.jsx'

jest.useFakeTimers({ doNotFake: ['nextTick'] })

it("sets the native color scheme to the app's theme, at launch and on each change", async () => {
  await launchApp()
  await dispatchAction(updateSettings({ theme: 'light' }))

  expect(NativeModules.Appearance.setColorScheme.mock.calls).toEqual([['dark'], ['light']])
})
