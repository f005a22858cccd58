import { serveDevelopmentPreview } from './preview/servePreview.js'
import { startDevServer } from './server/index.js'

const PREVIEW_PORT = 5173

async function startApi () {
  const { HOST: host, PORT: port, PUBLIC_URL: publicUrl } = process.env
  try {
    return await startDevServer({ host, publicUrl, port: port ? Number(port) : undefined })
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error
    console.warn(`Port ${error.port} is in use, so the API takes a free port.`)
    return startDevServer({ host, port: 0 })
  }
}

try {
  const api = await startApi()
  const preview = await serveDevelopmentPreview({ apiUrl: api.url, port: PREVIEW_PORT })
  console.log(`API: ${api.url}`)
  console.log(`Preview: ${preview.url}`)
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
