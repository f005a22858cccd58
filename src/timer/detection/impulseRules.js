// Tells an impulse from wind, speech, rain, tones and the fluctuations of a tail. `sound` is a result of
// `measureSound`.

// The more that the surroundings fluctuate, the larger the rise that an impulse needs.
const MIN_RISE_IN_OVERLOAD_DB = 3.5
const MIN_RISE_AFTER_QUIET_DB = 6
const MIN_RISE_DB = 9
const MIN_RISE_IN_NOISE_DB = 12
// Neither wind nor speech starts this abruptly.
const ABRUPT_RISE_DB = 20

const MIN_DECAY_DB = 5
// A gunshot that overloads the microphone or fills a room does not decay at once, and can even grow.
const MAX_GROWTH_DB = 9
// With a smaller rise, the first consonant of speech would count as such a shot.
const MIN_SUSTAINED_RISE_AFTER_QUIET_DB = 12
// In dry fire, a sound that hardly decays is the rustle of a draw, unless it is very abrupt.
const MAX_RUSTLE_DECAY_DB = 2
const MAX_RUSTLE_RISE_DB = 30
const MAX_PERIODICITY = 0.7
const MAX_RUMBLE_DB = 9
const MIN_NOISE_MARGIN_DB = 11
const MAX_NEXT_SOUND_GAIN_DB = 4
// A sound this close to the previous shot's level is likely to be the next shot of the string.
const MAX_STRING_DROP_DB = 8
// The largest rise among the string's shots so far.
const MIN_STRING_RISE_DB = 25

// What the par tone's filter leaves, relative to the tone's level: while the tone is steady, and where it starts or
// ends.
const STEADY_TONE_RESIDUAL_DB = -28
const TONE_EDGE_RESIDUAL_DB = -10
const TONE_EDGE_STEP_DB = 5

function isParToneResidual ({ attackDb, parToneDb: { before, after } }) {
  const isEdge = Math.abs(before - after) > TONE_EDGE_STEP_DB
  return attackDb < Math.max(before, after) + (isEdge ? TONE_EDGE_RESIDUAL_DB : STEADY_TONE_RESIDUAL_DB)
}

// Later shots hide in the tails of earlier ones, but the first is abrupt. A series of shouts or gusts has no such
// start.
function continuesString ({ levelDb }, previousShot) {
  return (
    previousShot !== null &&
    previousShot.maxStringRiseDb >= MIN_STRING_RISE_DB &&
    previousShot.levelDb - levelDb < MAX_STRING_DROP_DB
  )
}

function getMinRiseDb (sound, { isAfterQuiet, noiseDb }, isInString) {
  if (sound.isOverloaded && isInString) return MIN_RISE_IN_OVERLOAD_DB
  if (isAfterQuiet) return MIN_RISE_AFTER_QUIET_DB
  return noiseDb === null || isInString ? MIN_RISE_DB : MIN_RISE_IN_NOISE_DB
}

// Counting such a sound would put the shot behind it inside the refractory window.
function precedesStrongerSound ({ riseDb, attackDb, nextRise }) {
  return nextRise.riseDb > riseDb || (nextRise.isSeparate && nextRise.attackDb > attackDb + MAX_NEXT_SOUND_GAIN_DB)
}

function isPartOfNoise ({ attackDb, riseDb, isOverloaded }, { noiseDb }, isInString) {
  // A string's own long reverberation can fill the noise estimate.
  if (noiseDb === null || (isInString && (isOverloaded || riseDb >= MIN_RISE_IN_NOISE_DB))) return false
  return attackDb < noiseDb + MIN_NOISE_MARGIN_DB
}

function isSustainedShot (sound, { mode, isAfterQuiet }, isInString) {
  // Whatever is sounding when the stream starts seems abrupt.
  if (sound.onsetFrame <= 0) return false
  const minRiseDb = mode === 'live' && isAfterQuiet ? MIN_SUSTAINED_RISE_AFTER_QUIET_DB : ABRUPT_RISE_DB
  if (!isInString && sound.riseDb < minRiseDb) return false
  if (
    mode === 'dry' &&
    sound.decayDb < MAX_RUSTLE_DECAY_DB &&
    sound.riseDb < MAX_RUSTLE_RISE_DB &&
    !sound.isOverloaded
  )
    return false
  return (sound.isOverloaded || sound.decayDb >= -MAX_GROWTH_DB) && sound.getPeriodicity() <= MAX_PERIODICITY
}

/**
 * `context` holds `mode`, `previousShot` (null unless it is recent), and `isAfterQuiet` and `noiseDb` from the noise
 * tracker.
 */
export function isImpulse (sound, context) {
  const isInString = continuesString(sound, context.previousShot)
  if (sound.riseDb < getMinRiseDb(sound, context, isInString) || isParToneResidual(sound)) return false
  if (sound.rumbleDb > MAX_RUMBLE_DB && sound.riseDb < ABRUPT_RISE_DB) return false
  if (!context.isAfterQuiet && (precedesStrongerSound(sound) || isPartOfNoise(sound, context, isInString))) return false
  return sound.decayDb >= MIN_DECAY_DB || isSustainedShot(sound, context, isInString)
}
