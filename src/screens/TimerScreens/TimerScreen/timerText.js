/** 'String 1 of 2', or null for a drill of one string. */
export function describeString ({ course, stringIndex }, t) {
  const total = course?.stringShotCounts.length
  return total > 1 && stringIndex !== null ? t('timer.string', { number: stringIndex + 1, total }) : null
}

export function describeIgnoredSounds (count, t) {
  return count > 0 ? t('timer.ignoredSounds', { count }) : null
}
