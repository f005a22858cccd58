export const START_TONE = Object.freeze({ frequencyHz: 2000, durationMs: 250 })
export const PAR_TONE = Object.freeze({ frequencyHz: 1500, durationMs: 200 })
