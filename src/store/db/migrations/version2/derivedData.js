export const DERIVED_DATA_STEPS = []
