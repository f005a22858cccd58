export function getSampleCount (durationMs, sampleRate) {
  return Math.round(durationMs * sampleRate / 1000)
}

export function getAmplitude (db) {
  return 10 ** (db / 20)
}

/** Returns a copy of `samples` scaled so that its largest magnitude is `peakDb` dBFS. */
export function normalizePeak (samples, peakDb) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0)
  const gain = getAmplitude(peakDb) / peak
  return samples.map(sample => sample * gain)
}
