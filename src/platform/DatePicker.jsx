import NativeDatePicker from 'react-native-date-picker'

/** Mount one at a time: on Android, unmounting removes the listeners of every instance. */
export function DatePicker ({ date, mode, theme, onDateChange }) {
  return <NativeDatePicker date={date} mode={mode} theme={theme} onDateChange={onDateChange} />
}
