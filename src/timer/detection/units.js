export function convertDbToAmplitude (db) {
  return 10 ** (db / 20)
}

export function convertAmplitudeToDb (amplitude) {
  return 20 * Math.log10(amplitude)
}

export function convertMsToSamples (durationMs, sampleRate) {
  return Math.round(durationMs * sampleRate / 1000)
}

export function convertPowerToDb (power) {
  return 10 * Math.log10(power)
}

export function convertDbToPower (db) {
  return 10 ** (db / 10)
}

export function roundToTenth (value) {
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(value * 10) / 10 + 0
}
