import { CalibrationScreen } from './CalibrationScreen/CalibrationScreen.jsx'
import { DrillFormScreen } from './DrillFormScreen/DrillFormScreen.jsx'
import { DrillsScreen } from './DrillsScreen/DrillsScreen.jsx'
import { EditSessionScreen } from './EditSessionScreen/EditSessionScreen.jsx'
import { ExportScreen } from './ExportScreen/ExportScreen.jsx'
import { FirearmFormScreen } from './FirearmFormScreen/FirearmFormScreen.jsx'
import { FirearmsScreen } from './FirearmsScreen/FirearmsScreen.jsx'
import { GuideScreen } from './GuideScreen/GuideScreen.jsx'
import { HistoryScreen } from './HistoryScreen/HistoryScreen.jsx'
import { HomeScreen } from './HomeScreen/HomeScreen.jsx'
import { ImportScreen } from './ImportScreen/ImportScreen.jsx'
import { ManualRunScreen } from './ManualRunScreen/ManualRunScreen.jsx'
import { NewSessionScreen } from './NewSessionScreen/NewSessionScreen.jsx'
import { PhotoViewerScreen } from './PhotoViewerScreen/PhotoViewerScreen.jsx'
import { RunDetailScreen } from './RunDetailScreen/RunDetailScreen.jsx'
import { ScoreRunScreen } from './ScoreRunScreen/ScoreRunScreen.jsx'
import { SessionDetailScreen } from './SessionDetailScreen/SessionDetailScreen.jsx'
import { SettingsScreen } from './SettingsScreen/SettingsScreen.jsx'
import { ShareCardScreen } from './ShareCardScreen/ShareCardScreen.jsx'
import { SignInCodeScreen } from './SignInScreen/SignInCodeScreen.jsx'
import { SignInEmailScreen } from './SignInScreen/SignInEmailScreen.jsx'
import { SignInScreen } from './SignInScreen/SignInScreen.jsx'
import { StatsScreen } from './StatsScreen/StatsScreen.jsx'
import { TimerScreen } from './TimerScreen/TimerScreen.jsx'
import { TimerSetupScreen } from './TimerSetupScreen/TimerSetupScreen.jsx'

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  SignInEmail: SignInEmailScreen,
  SignInCode: SignInCodeScreen
}

export const SIGNED_IN_SCREENS = {
  Calibration: CalibrationScreen,
  DrillForm: DrillFormScreen,
  Drills: DrillsScreen,
  EditSession: EditSessionScreen,
  Export: ExportScreen,
  FirearmForm: FirearmFormScreen,
  Firearms: FirearmsScreen,
  Guide: GuideScreen,
  History: HistoryScreen,
  Home: HomeScreen,
  Import: ImportScreen,
  ManualRun: ManualRunScreen,
  NewSession: NewSessionScreen,
  PhotoViewer: PhotoViewerScreen,
  RunDetail: RunDetailScreen,
  ScoreRun: ScoreRunScreen,
  SessionDetail: SessionDetailScreen,
  Settings: SettingsScreen,
  ShareCard: ShareCardScreen,
  Stats: StatsScreen,
  Timer: TimerScreen,
  TimerSetup: TimerSetupScreen
}
