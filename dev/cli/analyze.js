// Runs WAV files through the Timer's engine and prints one JSON line per file.
import { parseArgs } from 'node:util'

import { LIMITS, MODES } from '@beepmark/protocol'
import { z } from 'zod'

import { analyzeRecording, calibrateFromRecordings } from './analyzeRecording.js'
import { readWavFile } from './readWavFile.js'

const USAGE = 'usage: npm run analyze -- --mode live|dry --sensitivity N [--beep-request-ms N] [--par-ms N] ' +
  '[--calibration RUN.wav]... FILE.wav...'

const optionsSchema = z.object({
  mode: z.enum(MODES),
  sensitivity: z.coerce.number().int().min(LIMITS.minSensitivity).max(LIMITS.maxSensitivity),
  'beep-request-ms': z.coerce.number().min(0).optional(),
  'par-ms': z.coerce.number().int().min(LIMITS.minParMs).max(LIMITS.maxParMs).optional(),
  calibration: z.array(z.string()).default([])
})

function parseCommandLine () {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map(name => [name, { type: 'string', multiple: name === 'calibration' }])
    )
  })
  const { data, error } = optionsSchema.safeParse(values)
  if (error) {
    const [{ path: [name], message }] = error.issues
    throw new Error(name in values ? `--${name}=${values[name]}: ${message}` : `--${name} is required`)
  }
  if (files.length === 0) throw new Error('at least one FILE.wav is required')
  return { files, options: { ...data, beepRequestMs: data['beep-request-ms'], parMs: data['par-ms'] } }
}

function readCalibrationFile (file) {
  try {
    return readWavFile(file)
  } catch (error) {
    throw new Error(`--calibration=${file}: ${error.message}`)
  }
}

// As in the app, runs are timed without a profile after a calibration fails.
function loadProfile (options) {
  if (options.calibration.length === 0) return null
  const { profile, reason } = calibrateFromRecordings(options.calibration.map(readCalibrationFile), options)
  if (reason) console.error(`calibration failed with reason=${reason}; analyzing without it`)
  return profile
}

function analyzeFiles ({ files, options }) {
  const profile = loadProfile(options)
  for (const file of files) {
    try {
      console.log(JSON.stringify({ file, ...analyzeRecording(readWavFile(file), { ...options, profile }) }))
    } catch (error) {
      console.error(`cannot analyze file=${file}: ${error.message}`)
      process.exitCode = 1
    }
  }
}

try {
  analyzeFiles(parseCommandLine())
} catch (error) {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 2
}
