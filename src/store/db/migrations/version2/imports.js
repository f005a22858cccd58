export const IMPORT_STEPS = []
