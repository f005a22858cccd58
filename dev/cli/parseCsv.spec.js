import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const directory = mkdtempSync(path.join(tmpdir(), 'parse-csv-'))
afterAll(() => rmSync(directory, { recursive: true }))

function runCommand (text, timeZone = 'UTC', options = []) {
  writeFileSync(path.join(directory, 'log.csv'), text)
  const env = { ...process.env, TZ: timeZone, INIT_CWD: directory }
  return spawnSync(process.execPath, ['dev/cli/parseCsv.js', 'log.csv', ...options], { encoding: 'utf8', env })
}

test('prints the runs and row errors, with a date on its local day west of UTC', () => {
  const { status, stdout } = runCommand(
    'Date;Gun;Draw\n2026-03-08;P320;1,25 s\n2026-03-08;P320;slow',
    'America/Los_Angeles'
  )
  expect(status).toBe(0)
  expect(JSON.parse(stdout)).toEqual({
    runs: [
      {
        date: '2026-03-08T12:00:00-07:00',
        mode: 'live',
        firearmName: 'P320',
        drillType: 'Practice',
        firstShotMs: 1250,
        totalMs: null,
        hitFactor: null
      }
    ],
    errors: [{ row: 3, message: 'Draw “slow” is not a time in seconds, like 1.25.' }],
    notImported: []
  })
})

test('exits with the error code if the import requires user input', () => {
  expect(runCommand('Date,Total\n03/04/2026,2')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('03/04/2026 in row 2')
  })
})

test('prints the hit factor and the columns that are not imported, and takes the year as an option', () => {
  const { stdout } = runCommand('Date,Drill,Time,C,D,Wind\n4-Mar,Blake Drill,2.50,2,1,calm', 'UTC', ['--year', '2026'])
  expect(JSON.parse(stdout)).toMatchObject({
    runs: [{ date: '2026-03-04T12:00:00Z', hitFactor: 8.8 }],
    notImported: ['Wind']
  })
})
