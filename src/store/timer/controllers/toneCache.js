import { createToneWav } from '../../../timer/index.js'

const ignoreError = () => {}

/** Holds the loaded tones for one par time, so that runs with the same par reuse one player. */
export function createToneCache (tonePlayer) {
  let entry = null

  function stopTones () {
    entry?.promise.then(player => player.stop()).catch(ignoreError)
  }

  function releaseTones () {
    stopTones()
    entry?.promise.then(player => player.release()).catch(ignoreError)
    entry = null
  }

  /** Resolves to the player for `parMs`. A par tone still pending from the previous run is cancelled. */
  function loadTones (parMs) {
    if (entry?.parMs === parMs) {
      stopTones()
    } else {
      releaseTones()
      entry = { parMs, promise: tonePlayer.load(createToneWav(parMs)) }
    }
    return entry.promise
  }

  return { loadTones, stopTones, releaseTones }
}
