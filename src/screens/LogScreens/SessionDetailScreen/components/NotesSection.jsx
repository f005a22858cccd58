import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../../../tools/text.js'
import { Button, SectionTitle, TextField } from '../../../../ui/index.js'
import { useNotesDraft } from '../useNotesDraft.js'

const COUNTER_THRESHOLD = LIMITS.notesLength - 500

export function NotesSection ({ session }) {
  const { t } = useTranslation()
  const { text, status, setText, saveNotes, discardDialog } = useNotesDraft(session)
  const statusText = status && t(`session.notes.${status}`)
  const counter =
    text.length >= COUNTER_THRESHOLD && t('session.notes.length', { length: text.length, maximum: LIMITS.notesLength })

  return (
    <>
      <SectionTitle>{t('session.notes.title')}</SectionTitle>
      <TextField
        multiline
        isLabelHidden
        label={t('session.notes.title')}
        placeholder={t('session.notes.placeholder')}
        maxLength={LIMITS.notesLength}
        value={text}
        onChangeText={setText}
        hint={joinDetails([statusText, counter])}
        error={status === 'failed' && statusText}
      />
      {status === 'failed' && <Button icon="refresh" label={t('common.retry')} onPress={saveNotes} />}
      {discardDialog}
    </>
  )
}
