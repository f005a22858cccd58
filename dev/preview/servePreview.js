import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, createServer, mergeConfig, preview } from 'vite'
import { createViteConfig } from './viteConfig.js'

const HOST = '127.0.0.1'

/** Serves the development build, which reloads on each edit, on `port` or the next free port. */
export async function serveDevelopmentPreview ({ apiUrl, port }) {
  const server = await createServer(
    mergeConfig(createViteConfig({ mode: 'development', apiUrl }), { server: { host: HOST, port } })
  )
  await server.listen()
  return { url: server.resolvedUrls.local[0], close: () => server.close() }
}

/** Builds the production preview into a temporary directory and serves it on a free port. */
export async function serveProductionPreview ({ apiUrl }) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'beepmark-preview-'))
  const removeOutput = () => rm(outputDirectory, { recursive: true })
  const config = mergeConfig(createViteConfig({ mode: 'production', apiUrl }), {
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: HOST, port: 0 }
  })
  try {
    await build(config)
    const server = await preview(config)
    return { url: server.resolvedUrls.local[0], close: () => server.close().finally(removeOutput) }
  } catch (error) {
    await removeOutput()
    throw error
  }
}
