// Tells an impulse from wind, speech, rain, tones and the fluctuations of a tail. `sound` is a result of `measureSound`.

// The more that the surroundings fluctuate, the larger the rise that an impulse needs.
const MIN_RISE_IN_OVERLOAD_DB = 3.5
const MIN_RISE_AFTER_QUIET_DB = 6
const MIN_RISE_DB = 9
const MIN_RISE_IN_NOISE_DB = 12
// Neither wind nor speech starts this abruptly.
const ABRUPT_RISE_DB = 18
const ABRUPT_RISE_AFTER_QUIET_DB = 15

const MIN_DECAY_DB = 5
// A click always decays. A gunshot that overloads the microphone or fills a room can even grow at first.
const MIN_ABRUPT_DECAY_DB = { live: -9, dry: 2 }
const MAX_PERIODICITY = 0.8
const MAX_RUMBLE_DB = 7
const MIN_NOISE_MARGIN_DB = 11
// A sound this close to the previous shot's level is likely to be the next shot of the string.
const MAX_SIMILAR_DROP_DB = 8
const MAX_NEXT_SOUND_GAIN_DB = 4

// What the par tone's filter leaves, relative to the tone's level: while the tone is steady, and where it starts or ends.
const STEADY_TONE_RESIDUAL_DB = -28
const TONE_EDGE_RESIDUAL_DB = -10
const TONE_EDGE_STEP_DB = 5

function isParToneResidual ({ attackDb, parToneDb: { before, after } }) {
  const isEdge = Math.abs(before - after) > TONE_EDGE_STEP_DB
  return attackDb < Math.max(before, after) + (isEdge ? TONE_EDGE_RESIDUAL_DB : STEADY_TONE_RESIDUAL_DB)
}

function getMinRiseDb (sound, { isAfterQuiet, noiseDb, previousShot }, isSimilar) {
  if (sound.isOverloaded && previousShot) return MIN_RISE_IN_OVERLOAD_DB
  if (isAfterQuiet) return MIN_RISE_AFTER_QUIET_DB
  return noiseDb === null || isSimilar ? MIN_RISE_DB : MIN_RISE_IN_NOISE_DB
}

// Counting such a sound would put the shot behind it inside the refractory window.
function precedesStrongerSound ({ riseDb, attackDb, nextRise }) {
  return nextRise.riseDb > riseDb || (nextRise.isSeparate && nextRise.attackDb > attackDb + MAX_NEXT_SOUND_GAIN_DB)
}

function isPartOfNoise ({ attackDb, isOverloaded }, { noiseDb, previousShot }) {
  // Behind a limiter, a string's own reverberation can fill the noise estimate.
  if (noiseDb === null || (isOverloaded && previousShot)) return false
  return attackDb < noiseDb + MIN_NOISE_MARGIN_DB
}

function isSustainedShot (sound, { mode, isAfterQuiet }, isSimilar) {
  // Whatever is sounding when the stream starts seems abrupt.
  if (sound.onsetFrame <= 0) return false
  if (!isSimilar && sound.riseDb < (isAfterQuiet ? ABRUPT_RISE_AFTER_QUIET_DB : ABRUPT_RISE_DB)) return false
  return (sound.isOverloaded || sound.decayDb >= MIN_ABRUPT_DECAY_DB[mode]) && sound.getPeriodicity() <= MAX_PERIODICITY
}

/** `context` holds `mode`, `previousShot` (null unless it is recent), and `isAfterQuiet` and `noiseDb` from the noise tracker. */
export function isImpulse (sound, context) {
  const { isAfterQuiet, previousShot } = context
  const isSimilar = previousShot !== null && previousShot.levelDb - sound.levelDb < MAX_SIMILAR_DROP_DB
  if (sound.riseDb < getMinRiseDb(sound, context, isSimilar) || isParToneResidual(sound)) return false
  if (sound.rumbleDb > MAX_RUMBLE_DB && sound.riseDb < ABRUPT_RISE_DB) return false
  if (!isAfterQuiet && (precedesStrongerSound(sound) || isPartOfNoise(sound, context))) return false
  return sound.decayDb >= MIN_DECAY_DB || isSustainedShot(sound, context, isSimilar)
}
