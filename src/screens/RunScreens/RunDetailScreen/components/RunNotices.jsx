import { useTranslation } from 'react-i18next'

import { isUnconfirmed } from '../../../../domain/shots.js'
import { keepFirstShots, setHasUndetectedShots } from '../../../../store/runs/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { DoubleTapGuard } from '../../../../ui/DoubleTapGuard.jsx'
import { Button, Notice } from '../../../../ui/index.js'
import { ShotQuestion } from '../../../components/ShotQuestion.jsx'
import { ExclusionNotice } from '../../ExclusionNotice.jsx'

/** `[{ message, actionLabel, action }]`: each exclusion of the run, and the correction that resolves it. */
function getNotices (run, t) {
  const { kind, shotCount, drillShotCount, requiredShotCount, undetectedShotCount } = run.result
  return [
    kind === 'parOnly' && { message: t('run.notice.parOnly', { seconds: formatSeconds(run.parMs) }) },
    undetectedShotCount > 0 && {
      message: t('run.notice.undetected', { count: undetectedShotCount }),
      actionLabel: t('run.markShort'),
      action: setHasUndetectedShots(run.id, false)
    },
    drillShotCount > requiredShotCount && !isUnconfirmed(run) && {
      message: t('run.notice.extraShots', {
        expected: t('common.shotCount', { count: requiredShotCount }),
        actual: drillShotCount
      }),
      actionLabel: t('run.keepFirst', { count: requiredShotCount }),
      action: keepFirstShots(run.id, requiredShotCount)
    },
    isUnconfirmed(run) && shotCount > 0 && { message: t('run.notice.unconfirmed') },
    run.isStartEstimated && { message: t('run.notice.estimated') }
  ].filter(notice => notice.message)
}

export function RunNotices ({ run, onCorrect }) {
  const { t } = useTranslation()
  return (
    <>
      {isUnconfirmed(run) && <ShotQuestion key={run.id} run={run} />}
      <ExclusionNotice run={run} />
      {getNotices(run, t).map(({ message, actionLabel, action }) => (
        <Notice key={message} message={message}>
          {action && <DoubleTapGuard><Button label={actionLabel} onPress={() => onCorrect(action)} /></DoubleTapGuard>}
        </Notice>
      ))}
    </>
  )
}
