import account from './account.json'
import common from './common.json'
import home from './home.json'
import stats from './stats.json'
import sync from './sync.json'
import timer from './timer.json'
import transfer from './transfer.json'

export const en = {
  account,
  common,
  sync,
  timer,
  stats,
  home,
  transfer
}
