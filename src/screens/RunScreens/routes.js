import { ManualRunScreen } from './ManualRunScreen/ManualRunScreen.jsx'
import { RunDetailScreen } from './RunDetailScreen/RunDetailScreen.jsx'
import { ScoreRunScreen } from './ScoreRunScreen/ScoreRunScreen.jsx'

export const RUN_SCREENS = {
  ManualRun: ManualRunScreen,
  RunDetail: RunDetailScreen,
  ScoreRun: ScoreRunScreen
}
