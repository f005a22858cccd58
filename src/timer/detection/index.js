export { CALIBRATION_RUN_COUNT, CALIBRATION_RUN_MS, buildCalibration, updateProfile } from './calibration.js'
export { MAX_DETECTION_LATENCY_MS } from './impulseDetector.js'
export { REFRACTORY_MS, getThresholdDb } from './thresholds.js'
