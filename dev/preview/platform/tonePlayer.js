import { decodeWav } from '../audio/format.js'

/** Plays tones through the computer's speaker, and into `audioScene` while the simulated microphone is open. */
export function createTonePlayer ({ audioScene, simulatedMicrophone }) {
  let context

  function playOnSpeaker (buffer, volume) {
    const sourceNode = new AudioBufferSourceNode(context, { buffer })
    sourceNode.connect(new GainNode(context, { gain: volume })).connect(context.destination)
    sourceNode.start()
    return () => sourceNode.stop()
  }

  return {
    async load (wavBytes) {
      context ??= new AudioContext()
      const buffer = await decodeWav(wavBytes)
      const stopCallbacks = []

      function stopPlayback () {
        for (const stopOutput of stopCallbacks.splice(0)) stopOutput()
      }

      return {
        async play (volume) {
          stopPlayback()
          if (simulatedMicrophone.isOpen()) stopCallbacks.push(audioScene.playTone(buffer.getChannelData(0), volume))
          stopCallbacks.push(playOnSpeaker(buffer, volume))
        },
        stop: stopPlayback,
        release: stopPlayback
      }
    }
  }
}
