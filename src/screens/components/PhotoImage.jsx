import { useEffect, useState } from 'react'
import { Image } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { downloadPhoto, selectLastPulledAt } from '../../store/sync/index.js'
import { LoadingState } from '../../ui/index.js'

/**
 * Fills its parent with `photo`, downloading it first if necessary. It shows `fallback` while there is no file to show.
 */
export function PhotoImage ({ photo, label, resizeMode, fallback }) {
  const dispatch = useDispatch()
  const lastPulledAt = useSelector(selectLastPulledAt)
  const [uri, setUri] = useState(undefined)

  // A completed cycle shows that the server is reachable, so a failed download is repeated then.
  useEffect(() => {
    dispatch(downloadPhoto(photo.id)).then(setUri, () => setUri(null))
  }, [dispatch, photo.id, photo.remoteKey, lastPulledAt])

  if (uri === undefined) return <LoadingState />
  if (uri === null) return fallback
  // resizeMethod makes Android decode at the displayed size; twenty 2048 px bitmaps would take 250 MB.
  return <Image source={{ uri }} aria-label={label} resizeMode={resizeMode} resizeMethod="resize" style={IMAGE_STYLE} />
}

const IMAGE_STYLE = { width: '100%', height: '100%' }
