import AsyncStorage from '@react-native-async-storage/async-storage'
import { fetch } from 'expo/fetch'
import { Appearance, Linking } from 'react-native'
import uuid from 'react-native-uuid'

import { DatePicker } from './DatePicker.jsx'
import { Pager } from './Pager.jsx'
import { getApiUrl } from './apiUrl.js'
import { appState } from './appState.js'
import { createAudioSession } from './audioSession.js'
import { cameraRoll } from './cameraRoll.js'
import { clock } from './clock.js'
import { createConnectivity } from './connectivity.js'
import { documentPicker } from './documentPicker.js'
import { files } from './files.js'
import { imagePicker } from './imagePicker.js'
import { imageResizer } from './imageResizer.js'
import { keepAwake } from './keepAwake.js'
import { getLocale } from './locale.js'
import { createMicrophone } from './microphone.js'
import { secureTokenStore } from './secureTokenStore.js'
import { shareSheet } from './shareSheet.js'
import { sqlite } from './sqlite.js'
import { timers } from './timers.js'
import { createTonePlayer } from './tonePlayer.js'
import { viewCapture } from './viewCapture.js'

/** The platform object of docs/platform.md, on the native libraries. */
export function createNativePlatform () {
  const audioSession = createAudioSession()

  return {
    apiUrl: getApiUrl(),
    fetch,
    createId: () => uuid.v4(),
    clock,
    timers,
    locale: getLocale(),
    appState,
    appearance: { setColorScheme: Appearance.setColorScheme },
    connectivity: createConnectivity(),
    microphone: createMicrophone(audioSession),
    systemSettings: { open: () => Linking.openSettings() },
    tonePlayer: createTonePlayer(audioSession),
    keepAwake,
    sqlite,
    settingsStorage: AsyncStorage,
    secureTokenStore,
    files,
    imagePicker,
    imageResizer,
    viewCapture,
    shareSheet,
    cameraRoll,
    documentPicker,
    components: { Pager, DatePicker }
  }
}
