import { EditSessionScreen } from './EditSessionScreen/EditSessionScreen.jsx'
import { HistoryScreen } from './HistoryScreen/HistoryScreen.jsx'
import { PhotoViewerScreen } from './PhotoViewerScreen/PhotoViewerScreen.jsx'
import { SessionDetailScreen } from './SessionDetailScreen/SessionDetailScreen.jsx'
import { ShareCardScreen } from './ShareCardScreen/ShareCardScreen.jsx'

export const LOG_SCREENS = {
  EditSession: EditSessionScreen,
  History: HistoryScreen,
  PhotoViewer: PhotoViewerScreen,
  SessionDetail: SessionDetailScreen,
  ShareCard: ShareCardScreen
}
