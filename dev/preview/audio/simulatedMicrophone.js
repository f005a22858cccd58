import { getSampleCount } from '../../../test/signals/index.js'
import { BUFFER_DURATION_MS, SAMPLE_RATE } from './format.js'

const MAX_JITTER_MS = 30
const BUFFER_LENGTH = getSampleCount(BUFFER_DURATION_MS, SAMPLE_RATE)

/**
 * A microphone that records `audioScene`. The clock decides which buffers are due, so a late timer loses no samples.
 */
export function createSimulatedMicrophone ({ simulation, audioScene, timers }) {
  const openStreams = new Set()

  return {
    isOpen: () => openStreams.size > 0,

    getPermission: async () => simulation.getConditions().permission,

    async requestPermission () {
      if (simulation.getConditions().permission === 'undetermined') simulation.configure({ permission: 'granted' })
      return simulation.getConditions().permission
    },

    async open (onBuffer) {
      // The random phase makes buffer boundaries independent of the time at which the stream opens.
      let nextIndex = audioScene.getCurrentIndex() - Math.floor(Math.random() * BUFFER_LENGTH)
      let timerId

      const stream = {
        close () {
          openStreams.delete(stream)
          timers.clearTimeout(timerId)
        }
      }

      const getMsUntilNextBuffer = () => (nextIndex + BUFFER_LENGTH - audioScene.getCurrentIndex()) * 1000 / SAMPLE_RATE

      function scheduleDelivery () {
        timerId = timers.setTimeout(deliverBuffers, Math.ceil(getMsUntilNextBuffer() + Math.random() * MAX_JITTER_MS))
      }

      function deliverBuffers () {
        while (getMsUntilNextBuffer() <= 0) {
          const samples = audioScene.renderBuffer(nextIndex, BUFFER_DURATION_MS)
          nextIndex += BUFFER_LENGTH
          onBuffer({ samples, sampleRate: SAMPLE_RATE })
          if (!openStreams.has(stream)) return
        }
        scheduleDelivery()
      }

      openStreams.add(stream)
      scheduleDelivery()
      return stream
    }
  }
}
