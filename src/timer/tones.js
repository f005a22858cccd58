export const START_TONE = Object.freeze({ frequencyHz: 2000, durationMs: 250 })
export const PAR_TONE = Object.freeze({ frequencyHz: 1500, durationMs: 200 })

/** Descending for a set and ascending for a routine. No harmonic is within 100 Hz of START_TONE. */
export const END_TONES = Object.freeze({
  set: [
    { startMs: 0, frequencyHz: 1175, durationMs: 200 },
    { startMs: 250, frequencyHz: 880, durationMs: 500 }
  ],
  routine: [
    { startMs: 0, frequencyHz: 880, durationMs: 200 },
    { startMs: 250, frequencyHz: 1109, durationMs: 200 },
    { startMs: 500, frequencyHz: 1319, durationMs: 200 },
    { startMs: 750, frequencyHz: 1760, durationMs: 800 }
  ]
})
