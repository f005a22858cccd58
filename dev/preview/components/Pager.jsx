import { Children, useRef, useState } from 'react'
import { View } from 'react-native'
import './pager.css'

const DRAG_START_PX = 10
const PAGE_CHANGE_PX = 50

/** Pages that follow a horizontal drag by mouse or touch. */
export function Pager ({ pageIndex, onPageChange, style, children }) {
  const pages = Children.toArray(children)
  const pointerDownX = useRef(null)
  const [dragOffset, setDragOffset] = useState(null)

  function moveDrag (event) {
    if (pointerDownX.current === null || event.buttons === 0) return
    const offset = event.clientX - pointerDownX.current
    if (dragOffset === null && Math.abs(offset) < DRAG_START_PX) return
    // The pointer is captured only after it has moved, so that the page's controls still receive taps.
    event.currentTarget.setPointerCapture(event.pointerId)
    setDragOffset(offset)
  }

  function resetDrag () {
    pointerDownX.current = null
    setDragOffset(null)
  }

  function finishDrag (event) {
    const offset = event.clientX - (pointerDownX.current ?? event.clientX)
    const nextIndex = pageIndex - Math.sign(offset)
    if (Math.abs(offset) >= PAGE_CHANGE_PX && nextIndex in pages) onPageChange(nextIndex)
    resetDrag()
  }

  return (
    <View style={style}>
      <div
        className="pager"
        data-testid="pager"
        onPointerDown={event => { pointerDownX.current = event.clientX }}
        onPointerMove={moveDrag}
        onPointerUp={finishDrag}
        onPointerCancel={resetDrag}
        onDragStart={event => event.preventDefault()}
      >
        {pages.map((page, index) => (
          <div
            key={page.key}
            aria-hidden={index !== pageIndex}
            inert={index !== pageIndex}
            style={{
              translate: `calc(${(index - pageIndex) * 100}% + ${dragOffset ?? 0}px)`,
              transition: dragOffset === null ? 'translate 200ms' : 'none'
            }}
          >
            {page}
          </div>
        ))}
      </div>
    </View>
  )
}
