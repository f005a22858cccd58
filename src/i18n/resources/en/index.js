import common from './common.json'
import home from './home.json'
import stats from './stats.json'
import transfer from './transfer.json'

export const en = {
  common,
  stats,
  home,
  transfer
}
