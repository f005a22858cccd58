export { createCalibration, getThresholdDb } from './detection/index.js'
export { convertDbToLevel } from './levels.js'
export { DEFAULT_LATENCY_MS, createRunEngine } from './runEngine.js'
