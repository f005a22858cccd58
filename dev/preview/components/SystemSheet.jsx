import './systemSheet.css'

export function SystemSheet ({ title, onDismiss, children }) {
  return (
    <div
      className="system-sheet-backdrop"
      onClick={event => event.target === event.currentTarget && onDismiss()}
      onKeyDown={event => event.key === 'Escape' && onDismiss()}
    >
      <div className="system-sheet" role="dialog" aria-modal="true" aria-label={title}>
        <h2>{title}</h2>
        {children}
        <button type="button" autoFocus onClick={() => onDismiss()}>Close</button>
      </div>
    </div>
  )
}
