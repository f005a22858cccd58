import { setAudioModeAsync } from 'expo-audio'

/**
 * Sets the audio mode once, before the first player or stream. Setting it during capture would reroute the iOS input
 * and can stop the audio engine, which nothing restarts.
 */
export function createAudioSession () {
  let configuration = null

  return {
    configureOnce () {
      configuration ??= setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix'
      }).catch(error => {
        configuration = null
        throw error
      })
      return configuration
    }
  }
}
