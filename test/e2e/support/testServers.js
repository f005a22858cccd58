import { serveProductionPreview } from '../../../dev/preview/servePreview.js'
import { startTestServer } from '../../server/index.js'

/** Starts the API on a temporary database, and a production build of the preview that uses it. */
export async function startTestServers () {
  const api = await startTestServer()
  try {
    const preview = await serveProductionPreview({ apiUrl: api.url })
    return { apiUrl: api.url, previewUrl: preview.url, close: () => Promise.all([api.close(), preview.close()]) }
  } catch (error) {
    await api.close()
    throw error
  }
}
