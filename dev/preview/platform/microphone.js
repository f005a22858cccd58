import { realMicrophone } from '../audio/realMicrophone.js'

/** Routes to the selected microphone, and applies the simulated permission and call to either. */
export function createMicrophone ({ simulation, simulatedMicrophone }) {
  const getSource = () => simulation.getConditions().microphoneSource === 'real' ? realMicrophone : simulatedMicrophone
  const isDenied = () => simulation.getConditions().permission === 'denied'

  return {
    getPermission: async () => isDenied() ? 'denied' : getSource().getPermission(),
    requestPermission: async () => isDenied() ? 'denied' : getSource().requestPermission(),

    async open (onBuffer) {
      if (isDenied()) throw new Error('Microphone permission is denied')
      const source = getSource()
      let isStalled = false
      return source.open(({ samples, sampleRate }) => {
        const { call } = simulation.getConditions()
        // On iOS a call or a route change ends a stream's buffers permanently. Android delivers zeros during a call.
        isStalled ||= call === 'ios' || source !== getSource() || isDenied()
        if (!isStalled) {
          onBuffer({ samples: call === 'android' ? new Float32Array(samples.length) : samples, sampleRate })
        }
      })
    }
  }
}
