const BATCH_LENGTH = 250

/**
 * Calls `processBatch` on consecutive slices of `items`, and awaits `onProgress(fraction)` after each so that the
 * caller can yield.
 */
export async function processInBatches (items, processBatch, onProgress) {
  for (let start = 0; start < items.length; start += BATCH_LENGTH) {
    await processBatch(items.slice(start, start + BATCH_LENGTH))
    await onProgress?.(Math.min(1, (start + BATCH_LENGTH) / items.length))
  }
}

export function processItems (items, processItem, onProgress) {
  return processInBatches(items, batch => batch.forEach(item => processItem(item)), onProgress)
}

/** Maps the progress of one stage onto the interval from `start` to `end` of the whole task. */
export function scaleProgress (onProgress, start, end) {
  return fraction => onProgress?.(start + fraction * (end - start))
}
