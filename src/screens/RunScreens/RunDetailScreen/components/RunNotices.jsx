import { useTranslation } from 'react-i18next'

import { isUnconfirmed } from '../../../../domain/shots.js'
import { countAbortedRun, keepFirstShots } from '../../../../store/runs/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { DoubleTapGuard } from '../../../../ui/DoubleTapGuard.jsx'
import { Button, Notice } from '../../../../ui/index.js'
import { ShotQuestion } from '../../../components/ShotQuestion.jsx'
import { describeExclusion } from '../../resultText.js'

/** `[{ message, actionLabel, action }]`: what the run is left out of, and the correction that resolves it. */
function getNotices (run, t) {
  const { kind, shotCount, drillShotCount, requiredShotCount } = run.result
  return [
    kind === 'parOnly' && { message: t('run.notice.parOnly', { seconds: formatSeconds(run.parMs) }) },
    {
      message: describeExclusion(run.result, t),
      actionLabel: t('run.countRun'),
      action: kind === 'aborted' && shotCount > 0 && countAbortedRun(run.id)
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
      {getNotices(run, t).map(({ message, actionLabel, action }) => (
        <Notice key={message} message={message}>
          {action && <DoubleTapGuard><Button label={actionLabel} onPress={() => onCorrect(action)} /></DoubleTapGuard>}
        </Notice>
      ))}
    </>
  )
}
