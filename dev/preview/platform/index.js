import AsyncStorage from '@react-native-async-storage/async-storage'
import { clock } from '../../../src/platform/clock.js'
import { getLocale } from '../../../src/platform/locale.js'
import { DatePicker } from '../components/DatePicker.jsx'
import { Pager } from '../components/Pager.jsx'
import { createAppState } from './appState.js'
import { createCameraRoll } from './cameraRoll.js'
import { createFiles } from './files.js'
import { imageResizer } from './imageResizer.js'
import { keepAwake } from './keepAwake.js'
import { createMicrophone } from './microphone.js'
import { createNetwork } from './network.js'
import { createImagePicker, documentPicker } from './pickers.js'
import { secureTokenStore } from './secureTokenStore.js'
import { createSqlite } from './sqlite.js'
import { createSystemSheets } from './systemSheets.jsx'
import { timers } from './timers.js'
import { createTonePlayer } from './tonePlayer.js'
import { viewCapture } from './viewCapture.js'

/**
 * Builds the platform object of docs/platform.md from browser stand-ins and the adapters that also run in a browser.
 */
export function createPreviewPlatform ({ apiUrl, simulation, audioScene, simulatedMicrophone }) {
  return {
    apiUrl,
    createId: () => crypto.randomUUID(),
    clock,
    timers,
    locale: getLocale(),
    appState: createAppState({ simulation }),
    appearance: { setColorScheme: name => document.getElementById('app').style.setProperty('color-scheme', name) },
    ...createNetwork({ simulation }),
    microphone: createMicrophone({ simulation, simulatedMicrophone }),
    tonePlayer: createTonePlayer({ audioScene, simulatedMicrophone }),
    keepAwake,
    sqlite: createSqlite({ simulation }),
    settingsStorage: AsyncStorage,
    secureTokenStore,
    files: createFiles({ simulation }),
    imagePicker: createImagePicker({ simulation }),
    imageResizer,
    viewCapture,
    ...createSystemSheets({ simulation }),
    cameraRoll: createCameraRoll({ simulation }),
    documentPicker,
    components: { Pager, DatePicker }
  }
}
