import account from './account.json'
import calibration from './calibration.json'
import common from './common.json'
import drills from './drills.json'
import firearms from './firearms.json'
import guide from './guide.json'
import history from './history.json'
import home from './home.json'
import photos from './photos.json'
import result from './result.json'
import routines from './routines.json'
import run from './run.json'
import session from './session.json'
import settings from './settings.json'
import setup from './setup.json'
import shareCard from './shareCard.json'
import stats from './stats.json'
import sync from './sync.json'
import timer from './timer.json'
import transfer from './transfer.json'

export const en = {
  account,
  calibration,
  common,
  drills,
  firearms,
  guide,
  history,
  home,
  photos,
  result,
  routines,
  run,
  session,
  settings,
  setup,
  shareCard,
  stats,
  sync,
  timer,
  transfer
}
