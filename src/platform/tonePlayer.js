import { createAudioPlayer } from 'expo-audio'
import uuid from 'react-native-uuid'

import { convertPathToUri, removePath, writeTemporaryBytes } from './fileSystem.js'

function waitUntilLoaded (player) {
  if (player.isLoaded) return Promise.resolve()
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (!isLoaded && !error) return
      subscription.remove()
      if (error) reject(new Error(`Failed to load the tone: ${error}`))
      else resolve()
    })
  })
}

function createTone (player, filePath) {
  let playbackId = 0
  let isReleased = false

  function stopPlayback () {
    playbackId += 1
    if (isReleased) return
    player.pause()
    // expo-audio resumes a player that it paused for a call or the background, even after `pause`.
    player.volume = 0
  }

  return {
    async play (volume) {
      const requestedPlaybackId = ++playbackId
      // A finished Android player is not paused, so the seek alone would start it.
      player.pause()
      player.volume = volume
      await player.seekTo(0, 0, 0)
      if (requestedPlaybackId === playbackId) player.play()
    },

    stop: stopPlayback,

    release () {
      if (isReleased) return
      stopPlayback()
      isReleased = true
      player.remove()
      player.release()
      removePath(filePath).catch(error => console.warn(`Failed to remove the tone file ${filePath}`, error))
    }
  }
}

export function createTonePlayer (audioSession) {
  return {
    async load (wavBytes) {
      await audioSession.configureOnce()
      const filePath = await writeTemporaryBytes(`${uuid.v4()}.wav`, wavBytes)
      // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after the tone, which stops capture.
      const player = createAudioPlayer({ uri: convertPathToUri(filePath) }, { keepAudioSessionActive: true })
      const tone = createTone(player, filePath)
      try {
        await waitUntilLoaded(player)
      } catch (error) {
        tone.release()
        throw error
      }
      return tone
    }
  }
}
