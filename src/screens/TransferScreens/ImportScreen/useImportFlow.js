import { useState } from 'react'

import { usePlatform } from '../../../platformContext.js'
import { importSessions, previewImport, readImportFile } from '../../../store/transfer/index.js'
import { CsvError, IMPORT_DEFAULTS, getMissingColumnCode } from '../../../csv/index.js'
import { useAction } from '../../hooks/useAction.js'
import { useTransferTask } from '../../hooks/useTransferTask.js'

/**
 * The state and actions of an import. `step` is 'file', 'columns', 'dateOrder', 'preview' or 'result'; the two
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
      if (error.code === 'ambiguousDate')
        updateState({ step: 'dateOrder', options, preview: null, dateQuestion: error.details })
      else updateState({ error: { code: 'checkFailed' } })
    }
  }

  const [chooseFile] = useAction(async () => {
    try {
      const document = await documentPicker.pickDocument()
      const file = document && await runTask('read', taskOptions => readImportFile(document, taskOptions))
      if (!file) return
      const options = { columnKeys: file.columnKeys, defaults: IMPORT_DEFAULTS }
      const hasColumnQuestion = Boolean(file.duplicateHeader ?? getMissingColumnCode(file.columnKeys))
      setState({ step: hasColumnQuestion ? 'columns' : 'file', file, options })
      if (!hasColumnQuestion) await showPreview(file, options)
    } catch (error) {
      setState({ step: 'file', error: error instanceof CsvError ? error : { code: 'readFailed' } })
    }
  })

  const [startImport] = useAction(async () => {
    try {
      const summary = await runTask('import', taskOptions => importSessions(state.preview.sessions, taskOptions))
      if (summary) setState({ step: 'result', summary, errorCount: state.preview.errors.length })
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
