import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { WaveFile } from 'wavefile'

import { START_TONE } from '../../src/timer/tones.js'
import { createImpulse, createTone, mixSignal } from '../../test/signals/index.js'

const directory = mkdtempSync(join(tmpdir(), 'beepmark-analyze-'))
const wavPath = join(directory, 'run.wav')

const runAnalyze = (...args) => spawnSync(process.execPath, ['dev/cli/analyze.js', ...args], { encoding: 'utf8' })
const matchTime = timeMs => expect.closeTo(timeMs, -1)

beforeAll(() => {
  const sampleRate = 44_100
  const shots = [1500, 1750].map(startMs => ({ startMs, samples: createImpulse({ sampleRate, peakDb: -6 }) }))
  const sounds = [{ startMs: 500, samples: createTone({ sampleRate, ...START_TONE, peakDb: -30 }) }, ...shots]
  const channel = Array.from(mixSignal({ sampleRate, durationMs: 2000, sounds }), sample => Math.round(sample * 0x7FFF))
  const wav = new WaveFile()
  wav.fromScratch(2, sampleRate, '16', [channel, channel])
  writeFileSync(wavPath, wav.toBuffer())
})

afterAll(() => rmSync(directory, { recursive: true }))

test('prints the beep and the shots counted from it', () => {
  const { stdout, status } = runAnalyze('--mode', 'live', '--sensitivity', '5', '--beep-request-ms', '300', wavPath)
  expect(status).toBe(0)
  expect(JSON.parse(stdout)).toEqual({
    file: wavPath,
    beepMs: matchTime(500),
    ignoredSounds: [],
    shots: [
      { timeMs: matchTime(1000), splitMs: 0, peakDb: expect.closeTo(-6, 0) },
      { timeMs: matchTime(1250), splitMs: matchTime(250), peakDb: expect.closeTo(-6, 0) }
    ]
  })
})

test('with --calibration, ignores a sound that is far weaker than the calibrated shots', () => {
  const sampleRate = 16_000
  const [shotPath, holsterPath] = [-1, -20].map(peakDb => {
    const sounds = [{ startMs: 200, samples: createImpulse({ sampleRate, peakDb }) }]
    const wav = new WaveFile()
    const path = join(directory, `impulse${peakDb}.wav`)
    wav.fromScratch(1, sampleRate, '32f', mixSignal({ sampleRate, durationMs: 400, sounds }))
    writeFileSync(path, wav.toBuffer())
    return path
  })
  const calibrationArgs = [shotPath, shotPath, shotPath].flatMap(path => ['--calibration', path])
  const { stdout } = runAnalyze('--mode', 'live', '--sensitivity', '5', ...calibrationArgs, shotPath, holsterPath)
  expect(stdout.trim().split('\n').map(line => JSON.parse(line))).toMatchObject([
    { shots: [{ timeMs: 200 }], ignoredSounds: [] },
    { shots: [], ignoredSounds: [{ timeMs: 200 }], isCalibrationMismatch: true }
  ])
})

test('measures the same levels at every bit depth', () => {
  const sampleRate = 16_000
  const samples = mixSignal({
    sampleRate,
    durationMs: 300,
    sounds: [{ startMs: 200, samples: createImpulse({ sampleRate, peakDb: -6 }) }]
  })
  const paths = ['8', '24', '32', '32f', '64'].map(bitDepth => {
    const wav = new WaveFile()
    const path = join(directory, `${bitDepth}.wav`)
    wav.fromScratch(1, sampleRate, '32f', samples)
    wav.toBitDepth(bitDepth)
    writeFileSync(path, wav.toBuffer())
    return path
  })
  const lines = runAnalyze('--mode', 'live', '--sensitivity', '5', ...paths).stdout.trim().split('\n')
  expect(lines.map(line => JSON.parse(line).shots.map(shot => Math.round(shot.peakDb)))).toEqual(paths.map(() => [-6]))
})

test('names each missing or unreadable file, and still analyzes the others from their first sample', () => {
  const { stdout, stderr, status } = runAnalyze(
    '--mode',
    'live',
    '--sensitivity',
    '5',
    'missing.wav',
    'package.json',
    wavPath
  )
  expect(status).toBe(1)
  expect(stderr).toMatch(/file=missing\.wav.*\n.*file=package\.json/)
  expect(JSON.parse(stdout)).toMatchObject({
    beepMs: 0,
    shots: [{ timeMs: matchTime(1500) }, { timeMs: matchTime(1750) }]
  })
})

test('names an invalid option and prints the usage', () => {
  const { stderr, status } = runAnalyze('--mode', 'live', '--sensitivity', '11', wavPath)
  expect(status).toBe(2)
  expect(stderr).toMatch(/--sensitivity=11.*\nusage:/)
})
