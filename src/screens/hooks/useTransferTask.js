import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

/**
 * Runs one import or export thunk at a time. `task` is `{ name, progress, isCommitting }` while it runs. `runTask`
 * resolves to the thunk's result, or to null if `cancelTask`, a later task or leaving the screen stopped it.
 */
export function useTransferTask () {
  const dispatch = useDispatch()
  const [task, setTask] = useState(null)
  const controllerRef = useRef(null)

  const cancelTask = () => controllerRef.current?.abort()
  useEffect(() => cancelTask, [])

  async function runTask (name, createThunk) {
    cancelTask()
    const controller = new AbortController()
    controllerRef.current = controller
    const updateTask = nextTask => controllerRef.current === controller && setTask(nextTask)

    updateTask({ name, progress: 0 })
    try {
      return await dispatch(
        createThunk({ signal: controller.signal, onProgress: status => updateTask({ name, ...status }) })
      )
    } catch (error) {
      if (error.code === 'cancelled') return null
      throw error
    } finally {
      updateTask(null)
    }
  }

  return { task, runTask, cancelTask }
}
