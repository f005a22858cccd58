import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import http from 'node:http'
import https from 'node:https'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pipeline } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'

/** Generates a self-signed certificate for 127.0.0.1. Returns `{ key, cert, certificatePath, removeFiles }`. */
export async function createCertificate () {
  const directory = await mkdtemp(path.join(tmpdir(), 'beepmark-tls-'))
  const [keyPath, certificatePath] = ['key.pem', 'cert.pem'].map(fileName => path.join(directory, fileName))
  await promisify(execFile)('openssl', [
    'req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-subj', '/CN=127.0.0.1',
    '-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', keyPath, '-out', certificatePath
  ])
  return {
    key: await readFile(keyPath),
    cert: await readFile(certificatePath),
    certificatePath,
    removeFiles: () => rm(directory, { recursive: true })
  }
}

/** A loopback HTTPS proxy to `getTargetUrl()` that sets X-Forwarded-For, like the nginx example in docs/server.md. */
export async function startTlsProxy ({ key, cert }, getTargetUrl) {
  const proxy = https.createServer({ key, cert }, (request, response) => {
    const headers = { ...request.headers, 'x-forwarded-for': request.socket.remoteAddress }
    const upstreamRequest = http.request(getTargetUrl() + request.url, { method: request.method, headers })
    upstreamRequest.on('response', upstreamResponse =>
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers)))
    pipeline(request, upstreamRequest, error => error && response.destroy(error))
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  return { url: `https://127.0.0.1:${proxy.address().port}`, close: () => once(proxy.close(), 'close') }
}

/** A `fetch` for https URLs that trusts only `cert`. Node's own has no option for that. */
export function createHttpsFetch ({ cert }) {
  return async function fetchResponse (url, { method, headers, body }) {
    const [response] = await once(https.request(url, { method, headers, ca: cert }).end(body), 'response')
    const bytes = await buffer(response)
    return new Response(bytes.length > 0 ? bytes : null, { status: response.statusCode, headers: response.headers })
  }
}
