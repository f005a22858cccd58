import { usePreventRemove } from '@react-navigation/native'

import { ColumnsStep } from './components/ColumnsStep.jsx'
import { DateOrderStep } from './components/DateOrderStep.jsx'
import { FileStep } from './components/FileStep.jsx'
import { ImportingStep } from './components/ImportingStep.jsx'
import { PreviewStep } from './components/PreviewStep.jsx'
import { ResultStep } from './components/ResultStep.jsx'
import { YearStep } from './components/YearStep.jsx'
import { useImportFlow } from './useImportFlow.js'

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  dateOrder: DateOrderStep,
  year: YearStep,
  preview: PreviewStep,
  result: ResultStep
}

export function ImportScreen () {
  const flow = useImportFlow()
  usePreventRemove(flow.step !== 'file' && flow.step !== 'result', flow.showPreviousStep)

  const Step = flow.task?.name === 'import' ? ImportingStep : STEP_COMPONENTS[flow.step]
  return <Step flow={flow} />
}
