import { useState } from 'react'

import { usePlatform } from '../../../platformContext.js'
import { importSessions, previewImport, readImportFile } from '../../../store/transfer/index.js'
import { CsvError, IMPORT_DEFAULTS, getMissingColumnCode } from '../../../csv/index.js'
import { useAction } from '../../hooks/useAction.js'
import { useTransferTask } from '../../hooks/useTransferTask.js'

const QUESTION_STEPS = { ambiguousDate: 'dateOrder', missingYear: 'year' }

/**
 * The state and actions of an import. `step` is 'file', 'columns', 'dateOrder', 'year', 'preview' or 'result'; the
 * questions are skipped when the file answers them. `error` is `{ code, details }`.
 */
export function useImportFlow () {
  const { documentPicker } = usePlatform()
  const { task, runTask, cancelTask } = useTransferTask()
  const [state, setState] = useState({ step: 'file' })
  const updateState = changes => setState(previousState => ({ ...previousState, error: null, ...changes }))

  async function showPreview (file, options) {
    updateState({ pendingOptions: options })
    try {
      const preview = await runTask('check', taskOptions => previewImport(file.table, options, taskOptions))
      if (preview) updateState({ step: 'preview', options, preview })
    } catch (error) {
      const step = QUESTION_STEPS[error.code]
      if (step) updateState({ step, options, preview: null, [`${step}Question`]: error.details })
      else if (error instanceof CsvError) setState({ step: 'file', error })
      else updateState({ error: { code: 'checkFailed' } })
    }
  }

  const [chooseFile] = useAction(async () => {
    try {
      const document = await documentPicker.pickDocument()
      const file = document && await runTask('read', taskOptions => readImportFile(document, taskOptions))
      if (!file) return
      const options = { layout: file.layout, columnKeys: file.columnKeys, defaults: IMPORT_DEFAULTS }
      const hasColumnQuestion = Boolean(file.question ?? getMissingColumnCode(file.columnKeys))
      setState({ step: hasColumnQuestion ? 'columns' : 'file', file, options })
      if (!hasColumnQuestion) await showPreview(file, options)
    } catch (error) {
      setState({ step: 'file', error: error instanceof CsvError ? error : { code: 'readFailed' } })
    }
  })

  const [startImport] = useAction(async () => {
    try {
      const { preview, file } = state
      const summary = await runTask('import', taskOptions => importSessions(file, state.options, taskOptions))
      if (summary) setState({ step: 'result', summary, fileName: file.name, errorCount: preview.errors.length })
    } catch {
      updateState({ error: { code: 'importFailed' } })
    }
  })

  // A cancelled check leaves the previous options, which are those of the preview on screen.
  const options = task?.name === 'check' ? state.pendingOptions : state.options

  return {
    ...state,
    options,
    task,
    cancelTask,
    chooseFile,
    startImport,
    showStep: step => updateState({ step }),
    changeOptions: changes => showPreview(state.file, { ...options, ...changes }),
    showPreviousStep () {
      cancelTask()
      if (task?.name === 'import') return
      if (state.step !== 'preview' && state.preview) updateState({ step: 'preview' })
      else setState({ step: 'file' })
    }
  }
}
