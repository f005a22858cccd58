import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url))

export const TEST_TOKEN_SECRET = 'token-secret-shared-by-the-test-servers'

/** The environment of a production server; `variables` supplies DATABASE_URL and PHOTO_DIRECTORY. */
export function buildServerEnvironment (variables) {
  return {
    ...process.env,
    TOKEN_SECRET: TEST_TOKEN_SECRET,
    // The .invalid names never resolve; a test that sends mail overrides SMTP_URL.
    PUBLIC_URL: 'http://api.invalid',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Beepmark <sign-in@example.com>',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: '',
    LOG_LEVEL: 'info',
    ...variables
  }
}

/** Runs the production entry point in a child process. Rejects with its output if it exits before listening. */
export function startServerProcess (variables) {
  return waitForServer(spawn(process.execPath, [MAIN_PATH], { env: buildServerEnvironment(variables) }))
}

/** Waits until the spawned server `child` listens. Returns `{ url, pid, getOutput, stop }`. */
export async function waitForServer (child, sendSignal = signal => child.kill(signal)) {
  const chunks = []
  const getOutput = () => Buffer.concat(chunks).toString()
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => chunks.push(chunk))

  const killChild = () => sendSignal('SIGTERM')
  process.once('exit', killChild)
  const exit = once(child, 'close').then(([exitCode]) => exitCode).finally(() => process.off('exit', killChild))

  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findPort () {
      const match = /listening on port (\d+)"/.exec(getOutput())
      if (!match) return
      child.stdout.off('data', findPort)
      resolve(match[1])
    })
    exit.then(exitCode => reject(new Error(`The server exited with status ${exitCode}:\n${getOutput()}`)), reject)
  })

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    getOutput,
    /** Sends `signal` and returns the exit status. */
    stop (signal = 'SIGTERM') {
      sendSignal(signal)
      return exit
    }
  }
}
