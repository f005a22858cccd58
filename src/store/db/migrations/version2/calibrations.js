export const CALIBRATION_STEPS = []
