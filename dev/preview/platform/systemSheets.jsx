import { createRoot } from 'react-dom/client'
import { ShareSheet } from '../components/ShareSheet.jsx'
import { SystemSettingsSheet } from '../components/SystemSettingsSheet.jsx'
import { readBlob } from './blobs.js'

/** Returns the platform's `shareSheet` and `systemSettings`, which draw over the app as the operating system does. */
export function createSystemSheets ({ simulation }) {
  const overlayRoot = createRoot(document.getElementById('system-overlay'))

  async function showSheet (Sheet, props) {
    const appElements = document.querySelectorAll('body > div:not(#system-overlay)')
    for (const element of appElements) element.inert = true
    const result = await new Promise(resolve => overlayRoot.render(<Sheet {...props} onClose={resolve} />))
    overlayRoot.render(null)
    for (const element of appElements) element.inert = false
    return result
  }

  return {
    shareSheet: {
      shareFile: async file => showSheet(ShareSheet, { ...file, byteCount: (await readBlob(file.uri)).size })
    },
    systemSettings: {
      async open () {
        simulation.configure({ isInBackground: true })
        showSheet(SystemSettingsSheet, { simulation }).then(() => simulation.configure({ isInBackground: false }))
      }
    }
  }
}
