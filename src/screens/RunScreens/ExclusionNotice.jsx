import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { countAbortedRun, setHasUndetectedShots } from '../../store/runs/index.js'
import { DoubleTapGuard } from '../../ui/DoubleTapGuard.jsx'
import { Button, Notice } from '../../ui/index.js'
import { useAction } from '../hooks/useAction.js'

// With half of the shots or fewer, the last detected shot is unlikely to be the last one fired.
const isMostlyDetected = ({ result }) => result.kind === 'short' && 2 * result.drillShotCount > result.requiredShotCount

/** The `{ label, thunk }` that includes `run` or a string of its attempt in the statistics, if one applies. */
function findCorrection ({ id, result, attemptRuns }, t) {
  if (result.kind === 'aborted' && result.shotCount > 0) return { label: t('run.countRun'), thunk: countAbortedRun(id) }
  const candidateRuns = attemptRuns.filter(string => string && (result.kind === 'full' || string.id === id))
  const shortRun = candidateRuns.find(isMostlyDetected)
  return shortRun && {
    label: t('run.firedAll', { count: shortRun.result.requiredShotCount }),
    thunk: setHasUndetectedShots(shortRun.id, true)
  }
}

/** States why the statistics exclude `run` (from useRunQuery) or its total. Otherwise it renders nothing. */
export function ExclusionNotice ({ run }) {
  const { t } = useTranslation()
  const [applyCorrection] = useAction(useDispatch())
  const { kind, drillShotCount, requiredShotCount, attempt } = run.result
  if (attempt.isFull || kind === 'parOnly') return null

  const correction = findCorrection(run, t)
  const message = t(`run.notice.${kind === 'full' ? 'incompleteAttempt' : kind}`, {
    expected: t('common.shotCount', { count: requiredShotCount }),
    actual: drillShotCount
  })
  return (
    <Notice message={message}>
      {correction && (
        <DoubleTapGuard>
          <Button label={correction.label} onPress={() => applyCorrection(correction.thunk)} />
        </DoubleTapGuard>
      )}
    </Notice>
  )
}
