import { startTestServers } from './testServers.js'

export default async function setUpServers () {
  const { apiUrl, previewUrl, close } = await startTestServers()
  process.env.E2E_API_URL = apiUrl
  process.env.E2E_PREVIEW_URL = previewUrl
  return close
}
