import { MAX_ENVELOPE_LEVEL } from '../../../timer/index.js'

const BAR_SPACING = 3
const DIGIT_WIDTH = 12
const LABEL_GAP = 4

// The duration includes the last impulse's decay and the width of its label.
const getDurationMs = lastTimeMs => lastTimeMs * 1.06 + 300

function createShotMarkers (xs) {
  let labelEndX = -Infinity
  return xs.map((x, index) => {
    const number = index + 1
    const halfWidth = String(number).length * DIGIT_WIDTH / 2
    const isLabelled = x - halfWidth >= Math.max(0, labelEndX + LABEL_GAP)
    if (isLabelled) labelEndX = x + halfWidth
    return { number, x, isLabelled }
  })
}

/**
 * Positions the bars (`size` 0 to 1) and markers across `width`. A label that would overlap the previous one is left
 * out.
 */
export function layOutEnvelope ({ envelope: { binMs, levels }, shots, candidates, width }) {
  const timesMs = [...shots, ...candidates].map(impulse => impulse.timeMs)
  const durationMs = timesMs.length > 0 ? getDurationMs(Math.max(...timesMs)) : binMs * levels.length
  const getX = ({ timeMs }) => timeMs / durationMs * width
  const barCount = Math.floor(width / BAR_SPACING)
  const binsPerBar = durationMs / binMs / barCount

  const bars = Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor(index * binsPerBar)
    const level = Math.max(
      0,
      ...levels.slice(startIndex, Math.max(startIndex + 1, Math.floor((index + 1) * binsPerBar)))
    )
    // Levels are logarithmic; squaring increases the contrast between impulses and the noise floor.
    return { x: (index + 0.5) * BAR_SPACING, size: (level / MAX_ENVELOPE_LEVEL) ** 2 }
  })

  return { bars, shotMarkers: createShotMarkers(shots.map(getX)), candidateXs: candidates.map(getX) }
}
