/* global AudioWorkletProcessor, registerProcessor */

const RENDER_QUANTUM_LENGTH = 128

/** Collects the first input channel into buffers of `bufferLength` samples and posts them to the page. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor ({ processorOptions }) {
    super()
    this.samples = new Float32Array(processorOptions.bufferLength)
    this.sampleCount = 0
  }

  process ([[channel]]) {
    for (let index = 0; index < RENDER_QUANTUM_LENGTH; index++) {
      // An inactive input has no channels; zeros keep the sample count in step with the clock.
      this.samples[this.sampleCount++] = channel?.[index] ?? 0
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples)
        this.sampleCount = 0
      }
    }
    return true
  }
}

registerProcessor('capture', CaptureProcessor)
