import { createContext, useCallback, useEffect, useRef } from 'react'
import { Keyboard, TextInput } from 'react-native'

const FIELD_MARGIN = 8

/** The `revealField(element)` of the enclosing scroll view, or null outside one. */
export const RevealFieldContext = createContext(null)

function scrollIntoView (scrollRef, element) {
  const scrollView = scrollRef.current?.getNativeScrollRef()
  if (!element || !scrollView?.contains(element)) return
  const viewport = scrollView.getBoundingClientRect()
  const { top, bottom } = element.getBoundingClientRect()
  const scrollBy = distance => scrollView.scrollTo({ y: scrollView.scrollTop + distance })
  if (bottom > viewport.bottom) scrollBy(bottom - viewport.bottom + FIELD_MARGIN)
  else if (top < viewport.top) scrollBy(top - viewport.top)
}

/**
 * Keeps the focused input of the scroll view above the keyboard, and returns `revealField(element)`, which scrolls to
 * an invalid field. Of several calls in one frame, the first applies.
 */
export function useFieldScrolling (scrollRef) {
  const invalidFieldRef = useRef(null)
  const isScrollPendingRef = useRef(false)

  // The keyboard shrinks the scroll view, and only Android then keeps the focused input inside it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput()
      scrollIntoView(scrollRef, input && invalidFieldRef.current?.contains(input) ? invalidFieldRef.current : input)
    })
    return () => subscription.remove()
  }, [scrollRef])

  return useCallback(element => {
    if (isScrollPendingRef.current) return
    isScrollPendingRef.current = true
    invalidFieldRef.current = element
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false
      scrollIntoView(scrollRef, element)
    })
  }, [scrollRef])
}
