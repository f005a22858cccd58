import { createRoot } from 'react-dom/client'
import { App } from '../../src/App.jsx'
import { clock } from '../../src/platform/clock.js'
import { createStore } from '../../src/store/index.js'
import { createAudioScene } from './audio/audioScene.js'
import { createSimulatedMicrophone } from './audio/simulatedMicrophone.js'
import { createDevControls } from './devControls.js'
import { loadFonts } from './fonts.js'
import { acquireLifetimeLock } from './locks.js'
import { DevPanel } from './panel/DevPanel.jsx'
import { createPreviewPlatform } from './platform/index.js'
import { timers } from './platform/timers.js'
import { createSimulation } from './simulation.js'

const TAB_CONFLICT_TIMEOUT_MS = 1000

/** Only one tab can open SQLite's storage, so a second tab waits for the first to close. */
async function waitForExclusiveTab () {
  const message = document.getElementById('tab-conflict')
  const timerId = setTimeout(() => message.toggleAttribute('hidden', false), TAB_CONFLICT_TIMEOUT_MS)
  await acquireLifetimeLock('beepmark-tab')
  clearTimeout(timerId)
  message.remove()
}

function showDevPanel (controls) {
  const panel = document.getElementById('dev-panel')
  panel.showPopover()
  // The focus trap of an open Modal listens on the document, and would take the focus back from the panel.
  window.addEventListener('focus', event => event.composedPath().includes(panel) && event.stopPropagation(), {
    capture: true
  })
  createRoot(panel).render(<DevPanel controls={controls} />)
}

async function startPreview () {
  await waitForExclusiveTab()

  const simulation = createSimulation()
  const audioScene = createAudioScene({ simulation, clock })
  const simulatedMicrophone = createSimulatedMicrophone({ simulation, audioScene, timers })
  const platform = createPreviewPlatform({
    apiUrl: import.meta.env.API_URL,
    simulation,
    audioScene,
    simulatedMicrophone
  })
  const store = createStore(platform)
  window.beepmarkDev = createDevControls({ store, platform, simulation, audioScene, simulatedMicrophone })

  await loadFonts()
  createRoot(document.getElementById('app')).render(<App platform={platform} store={store} />)
  showDevPanel(window.beepmarkDev)
}

startPreview()
