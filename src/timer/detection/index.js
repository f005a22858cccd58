export { createBeepDetector } from './beepDetector.js'
export { CALIBRATION_SHOT_COUNT, createCalibration } from './calibration.js'
export { MAX_DETECTION_LATENCY_MS, createShotDetector } from './shotDetector.js'
export { REFRACTORY_MS, getThresholdDb } from './thresholds.js'
