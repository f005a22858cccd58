import { pairs } from 'd3-array'
import FFT from 'fft.js'

import { clampNumber } from '../../tools/numbers.js'
import { convertDbToPower, convertPowerToDb, roundToTenth } from './units.js'

// Bins have fixed frequencies, so that spectra compare across sample rates.
const BIN_HZ = 50
const BAND_EDGES_HZ = [100, 300, 500, 750, 1100, 1900, 2600, 3500, 5000, 7000, 9500, 12_500, 16_000]
const MIN_RESONANCE_HZ = 400
// A resonance is a bin's level above the mean of this many bins on each side.
const RESONANCE_RADIUS = 6
const MAX_RESONANCE_DB = 12
// Frequencies this far below the strongest are mostly background noise.
const DYNAMIC_RANGE_DB = 28

const transformsBySize = new Map()

/** Returns the complex spectrum of `samples`, faded in over their first twentieth and out over their last third. */
function transformSamples (samples, size) {
  if (!transformsBySize.has(size)) transformsBySize.set(size, new FFT(size))
  const { length } = samples
  const input = new Float64Array(size)
  for (let index = 0; index < length; index++) {
    input[index] = samples[index] * Math.min(1, 20 * index / length, 3 - 3 * index / length) / length
  }
  const output = new Float64Array(2 * size)
  transformsBySize.get(size).realTransform(output, input)
  return output
}

/** Returns the power of `samples` in each bin, up to the last band or half of `sampleRate`. */
export function measureSpectrum (samples, sampleRate) {
  const size = 2 ** Math.ceil(Math.log2(samples.length))
  const spectrum = transformSamples(samples, size)
  const linesPerBin = BIN_HZ * size / sampleRate
  const powers = new Float64Array(Math.floor(Math.min(BAND_EDGES_HZ.at(-1), sampleRate / 2) / BIN_HZ))
  for (let bin = 0; bin < powers.length; bin++) {
    const start = bin * linesPerBin + 0.5
    const end = start + linesPerBin
    let power = Number.EPSILON
    for (let line = Math.floor(start); line < end; line++) {
      const overlap = Math.min(end, line + 1) - Math.max(start, line)
      power += overlap * (spectrum[2 * line] ** 2 + spectrum[2 * line + 1] ** 2)
    }
    powers[bin] = power / linesPerBin
  }
  return powers
}

/** Returns the level of each band that `powers` covers. */
export function getBandsDb (powers) {
  const edges = BAND_EDGES_HZ.map(edgeHz => edgeHz / BIN_HZ).filter(bin => bin <= powers.length)
  const bandPowers = pairs(edges, (start, end) => powers.subarray(start, end).reduce((sum, power) => sum + power))
  const floorPower = Math.max(...bandPowers) / convertDbToPower(DYNAMIC_RANGE_DB)
  return bandPowers.map(power => roundToTenth(convertPowerToDb(power + floorPower)))
}

/** Returns the spectrum's fine structure in whole dB, whose peaks are the source's resonant frequencies. */
export function getResonancesDb (powers) {
  const levelsDb = powers.subarray(MIN_RESONANCE_HZ / BIN_HZ - RESONANCE_RADIUS).map(convertPowerToDb)
  const width = 2 * RESONANCE_RADIUS + 1
  const meansDb = []
  let sumDb = 0
  for (let bin = 0; bin < levelsDb.length; bin++) {
    sumDb += levelsDb[bin] - (bin >= width ? levelsDb[bin - width] : 0)
    if (bin >= width - 1) meansDb.push(sumDb / width)
  }
  const floorDb = Math.max(...meansDb) - DYNAMIC_RANGE_DB
  return meansDb.map((meanDb, index) => {
    const weight = clampNumber(2 * (meanDb - floorDb) / DYNAMIC_RANGE_DB, 0, 1)
    const resonanceDb = clampNumber(levelsDb[index + RESONANCE_RADIUS] - meanDb, -MAX_RESONANCE_DB, MAX_RESONANCE_DB)
    return Math.floor(weight * resonanceDb + 0.5)
  })
}
