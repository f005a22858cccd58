export const OUTBOX_STEPS = []
