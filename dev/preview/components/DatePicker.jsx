import { useState } from 'react'
import { format, isValid, parse, set } from 'date-fns'
import './datePicker.css'

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Date' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", label: 'Date and time' }
}

export function DatePicker ({ date, mode, theme, onDateChange }) {
  const { type, pattern, label } = INPUT_BY_MODE[mode]
  // Partly typed input has no date to report, and must not be overwritten by the last valid one.
  const [draft, setDraft] = useState(null)

  function changeDate ({ target: { value } }) {
    setDraft(value)
    const parsedDate = parse(value, pattern, date)
    if (!isValid(parsedDate) || parsedDate.getFullYear() < 1000) return
    onDateChange(mode === 'date' ? set(parsedDate, { hours: date.getHours(), minutes: date.getMinutes() }) : parsedDate)
  }

  return (
    <input
      className="date-picker"
      style={{ colorScheme: theme }}
      type={type}
      aria-label={label}
      value={draft ?? format(date, pattern)}
      onChange={changeDate}
      onBlur={() => setDraft(null)}
    />
  )
}
