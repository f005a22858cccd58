import { SystemSheet } from './SystemSheet.jsx'

export function ShareSheet ({ uri, mimeType, fileName, byteCount, onClose }) {
  return (
    <SystemSheet title="Share sheet" onDismiss={() => onClose(false)}>
      {mimeType.startsWith('image/') && <img src={uri} alt={fileName} />}
      <p>{fileName}<br />{Math.ceil(byteCount / 1000).toLocaleString()} kB</p>
      <a href={uri} download={fileName} onClick={() => onClose(true)}>Download</a>
    </SystemSheet>
  )
}
