import captureProcessorUrl from './captureProcessor.js?url&no-inline'
import { BUFFER_DURATION_MS } from './format.js'

const CONSTRAINTS = {
  audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false }
}

function stopTracks (mediaStream) {
  for (const track of mediaStream.getTracks()) track.stop()
}

/** The computer's microphone, with the browser's voice processing off. */
export const realMicrophone = {
  async getPermission () {
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return state === 'prompt' ? 'undetermined' : state
  },

  async requestPermission () {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS))
      return 'granted'
    } catch (error) {
      // A phone always has a microphone, so a missing input device is reported as a denied permission.
      console.warn(`getUserMedia failed (${error.name}). The dev panel offers a simulated microphone.`)
      return 'denied'
    }
  },

  async open (onBuffer) {
    const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS)
    // Running at the device's own rate avoids resampling.
    const context = new AudioContext({ sampleRate: mediaStream.getAudioTracks()[0].getSettings().sampleRate })
    const { sampleRate } = context
    await context.audioWorklet.addModule(captureProcessorUrl)
    const captureNode = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      processorOptions: { bufferLength: Math.round(sampleRate * BUFFER_DURATION_MS / 1000) }
    })
    captureNode.port.onmessage = ({ data: samples }) => onBuffer({ samples, sampleRate })
    context.createMediaStreamSource(mediaStream).connect(captureNode)

    return {
      close () {
        if (!captureNode.port.onmessage) return
        captureNode.port.onmessage = null
        stopTracks(mediaStream)
        context.close()
      }
    }
  }
}
