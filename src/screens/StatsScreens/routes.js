import { DrillProgressScreen } from './DrillProgressScreen/DrillProgressScreen.jsx'
import { StatsScreen } from './StatsScreen/StatsScreen.jsx'

export const STATS_SCREENS = {
  Stats: StatsScreen,
  DrillProgress: DrillProgressScreen
}
