import { createSlice } from '@reduxjs/toolkit'

export const timerSlice = createSlice({
  name: 'timer',
  initialState: { phase: 'idle' },
  reducers: {}
})

/** True from Start until the run, or the series of repetitions, has ended. */
export const selectIsRunActive = state => state.timer.phase !== 'idle'
