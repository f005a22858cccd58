// Lists of `{ timeMs, part, peakDb }` for the fake and the simulated microphone. Times count from the beep.

/** A click from an aimed position, then the rack. */
export function createAimedClicks (clickTimeMs = 800) {
  return [
    { timeMs: clickTimeMs, part: 'hammer', peakDb: -22 },
    { timeMs: clickTimeMs + 700, part: 'slide', peakDb: -14 }
  ]
}

/** The holster, as loud as the click, before createAimedClicks. */
export function createDrawClicks (clickTimeMs = 1200) {
  return [{ timeMs: 600, part: 'holster', peakDb: -21 }, ...createAimedClicks(clickTimeMs)]
}
