import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio'

async function startStream (onBuffer) {
  // The constructor behind `useAudioStream`, whose lifetime is a component's. An interrupted stream needs a new
  // instance.
  const stream = new AudioModule.AudioStream({ sampleRate: 48000, channels: 1, encoding: 'float32' })
  // The event's timestamp is unusable on both platforms, and its sample rate can differ from the requested one.
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    onBuffer({ samples: new Float32Array(data), sampleRate })
  })
  let isClosed = false

  function closeStream () {
    if (isClosed) return
    isClosed = true
    // Queued buffers still arrive after `stop`.
    subscription.remove()
    stream.stop()
    stream.release()
  }

  try {
    await stream.start()
  } catch (error) {
    closeStream()
    throw error
  }
  return { close: closeStream }
}

export function createMicrophone (audioSession) {
  let hasRequestedPermission = false
  let latestStream = Promise.resolve(null)

  return {
    async getPermission () {
      const { status, canAskAgain } = await getRecordingPermissionsAsync()
      // Android reports an expired "Only this time" grant as denied, although it would show its prompt again.
      return status === 'denied' && canAskAgain && !hasRequestedPermission ? 'undetermined' : status
    },

    async requestPermission () {
      hasRequestedPermission = true
      return (await requestRecordingPermissionsAsync()).status
    },

    // Stopping any stream deactivates the shared iOS audio session, so the previous stream closes before the next
    // starts.
    open (onBuffer) {
      const stream = latestStream.then(async previousStream => {
        previousStream?.close()
        await audioSession.configureOnce()
        return startStream(onBuffer)
      })
      latestStream = stream.catch(() => null)
      return stream
    }
  }
}
