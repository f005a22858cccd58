import { createToneWav } from '../../../timer/index.js'

const ignoreError = () => {}

/** Holds one loaded tone file, so that runs with equal tones reuse one player. */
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

  /** Resolves to the player for the options of `createToneWav`, and cancels any pending tone. */
  function loadTones (toneOptions) {
    const key = JSON.stringify(toneOptions)
    if (entry?.key === key) {
      stopTones()
    } else {
      releaseTones()
      entry = { key, promise: tonePlayer.load(createToneWav(toneOptions)) }
    }
    return entry.promise
  }

  function playEndTones (endToneName, volume) {
    loadTones({ endToneName }).then(player => player.play(volume)).catch(releaseTones)
  }

  return { loadTones, playEndTones, stopTones, releaseTones }
}
