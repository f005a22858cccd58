import { startTransition, useEffect, useState } from 'react'
import { useStore } from 'react-redux'

/**
 * As useSelector, but a change renders at low priority: after the time and the main button. `selector` must keep its
 * identity.
 */
export function useDeferredSelector (selector) {
  const store = useStore()
  const [value, setValue] = useState(() => selector(store.getState()))

  useEffect(() => {
    const updateValue = () => startTransition(() => setValue(selector(store.getState())))
    updateValue()
    return store.subscribe(updateValue)
  }, [selector, store])

  return value
}
