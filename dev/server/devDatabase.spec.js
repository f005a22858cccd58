import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import net from 'node:net'

async function findClosedPort () {
  const listener = net.createServer()
  await once(listener.listen(0, '127.0.0.1'), 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}

test('npm run dev prints an unreachable database\'s address without its password, and exits', async () => {
  const address = `127.0.0.1:${await findClosedPort()}/beepmark_dev`
  const env = { ...process.env, DATABASE_URL: `postgres://beepmark:private-marker@${address}` }
  const { status, stderr } = spawnSync(process.execPath, ['dev/main.js'], { env, encoding: 'utf8', timeout: 60_000 })

  expect(status).toBe(1)
  expect(stderr).toContain(`Cannot use PostgreSQL at postgres://beepmark:***@${address}`)
  expect(stderr).toContain('Start PostgreSQL')
  expect(stderr).not.toContain('private-marker')
})
