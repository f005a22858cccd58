import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getSessionDay } from '../../../domain/sessionDay.js'
import { usePlatform } from '../../../platformContext.js'
import { useSessionRunsQuery } from '../../../store/runs/index.js'
import { useSessionQuery } from '../../../store/sessions/index.js'
import { useSessionStatsQuery } from '../../../store/stats/index.js'
import { Button, ButtonRow, ConfirmDialog, EmptyState, Screen, showToast } from '../../../ui/index.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'
import { createRunCardContent, createSessionCardContent } from './cardContent.js'
import { CARD_SIZE } from './cardStyle.js'
import { CardPreview } from './components/CardPreview.jsx'

function CardActions ({ cardRef, fileName }) {
  const { t } = useTranslation()
  const { cameraRoll, shareSheet, systemSettings, viewCapture } = usePlatform()
  const [isAccessDenied, setIsAccessDenied] = useState(false)
  const captureCard = () => viewCapture.capturePng(cardRef, CARD_SIZE)

  const [shareCard, isSharing] = useAction(
    async () => shareSheet.shareFile({ uri: await captureCard(), mimeType: 'image/png', fileName }),
    () => t('shareCard.shareFailed')
  )
  const [saveCard, isSaving] = useAction(async () => {
    try {
      await cameraRoll.saveImage(await captureCard())
      showToast(t('shareCard.saved'))
    } catch (error) {
      if (error.code !== 'permission_denied') throw error
      setIsAccessDenied(true)
    }
  })

  return (
    <>
      <ButtonRow>
        <Button label={t('shareCard.save')} aria-busy={isSaving} onPress={saveCard} />
        <Button
          variant="primary"
          icon="share-variant"
          label={t('shareCard.share')}
          isLoading={isSharing}
          onPress={shareCard}
        />
      </ButtonRow>
      {isAccessDenied && (
        <ConfirmDialog
          title={t('shareCard.denied.title')}
          message={t('shareCard.denied.message')}
          confirmLabel={t('shareCard.denied.openSettings')}
          onConfirm={() => systemSettings.open()}
          onDismiss={() => setIsAccessDenied(false)}
        />
      )}
    </>
  )
}

/** The card of a session, or with `runId` of that run. */
export function ShareCardScreen ({ route: { params: { sessionId, runId } } }) {
  const { t } = useTranslation()
  const cardRef = useRef(null)
  const queries = [useSessionQuery(sessionId), useSessionStatsQuery(sessionId), useSessionRunsQuery(sessionId)]
  const title = t('shareCard.title')

  function renderScreen (session, stats, runs) {
    const content = (runId ? createRunCardContent : createSessionCardContent)({ session, stats, runs, runId }, t)
    if (!content) {
      return (
        <Screen title={title}>
          <EmptyState
            icon="image-off-outline"
            title={t('shareCard.empty.title')}
            message={t('shareCard.empty.message')}
          />
        </Screen>
      )
    }
    const fileName = `beepmark-${getSessionDay(session)}.png`
    return (
      <Screen title={title} isScrollable={false} footer={<CardActions cardRef={cardRef} fileName={fileName} />}>
        <CardPreview content={content} cardRef={cardRef} />
      </Screen>
    )
  }

  return <QueryBoundary queries={queries} screenTitle={title}>{renderScreen}</QueryBoundary>
}
