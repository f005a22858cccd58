import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'

import { usePlatform } from '../../../platformContext.js'
import { updateSession } from '../../../store/sessions/index.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.jsx'

const SAVE_DELAY_MS = 500

/**
 * Autosaves the notes: SAVE_DELAY_MS after the last edit, when the app enters the background, and before the screen
 * closes. If that last save fails, `discardDialog` opens. `status` is undefined, 'saving', 'saved' or 'failed'.
 */
export function useNotesDraft (session) {
  const dispatch = useDispatch()
  const { appState } = usePlatform()
  // draft.text is null while the field shows the stored notes, so that a pull can update them.
  const [draft, setDraft] = useState({ text: null })
  const isUnsaved = draft.status === 'saving' || draft.status === 'failed'
  if (draft.status === 'saved' && draft.text === session.notes) setDraft({ text: null, status: 'saved' })

  /** Resolves with whether the notes are stored. */
  async function saveNotes () {
    if (!isUnsaved) return true
    const { text } = draft
    const status = await dispatch(updateSession(session.id, { notes: text })).then(() => 'saved', () => 'failed')
    setDraft(latestDraft => latestDraft.text === text ? { text, status } : latestDraft)
    return status === 'saved'
  }

  const saveLatestNotes = useEffectEvent(saveNotes)
  useEffect(() => appState.subscribe(() => saveLatestNotes()), [appState])
  useEffect(() => {
    const timerId = setTimeout(() => saveLatestNotes(), SAVE_DELAY_MS)
    return () => clearTimeout(timerId)
  }, [draft.text])

  const { discardDialog } = useLeaveGuard(isUnsaved, saveNotes)

  return {
    text: draft.text ?? session.notes,
    status: draft.status,
    setText: text => setDraft({ text, status: 'saving' }),
    saveNotes,
    discardDialog
  }
}
