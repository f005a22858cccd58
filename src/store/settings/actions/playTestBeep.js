import { createToneWav } from '../../../timer/index.js'
import { selectSettings } from '../settingsSlice.js'

// Covers the preroll, the beep and the output latency of Bluetooth hearing protection.
const PLAYBACK_DURATION_MS = 1200

export const playTestBeep = () => async (dispatch, getState, { platform }) => {
  const tone = await platform.tonePlayer.load(createToneWav())
  try {
    await tone.play(selectSettings(getState()).beepVolume)
    await new Promise(resolve => platform.timers.setTimeout(resolve, PLAYBACK_DURATION_MS))
  } finally {
    tone.release()
  }
}
