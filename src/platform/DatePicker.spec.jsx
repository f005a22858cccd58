import { render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { DatePicker } from './DatePicker.jsx'

describe('DatePicker', () => {
  it("renders inline in the app's theme and reports the native selection as a Date", () => {
    const onDateChange = jest.fn()
    const selectedDate = new Date('2026-03-04T10:30:00.000Z')
    render(
      <DatePicker date={new Date('2026-03-01T09:00:00.000Z')} mode="date" theme="dark" onDateChange={onDateChange} />
    )
    const nativeProps = screen.root.props

    if (Platform.OS === 'ios') nativeProps.onChange({ nativeEvent: { timestamp: selectedDate.getTime() } })
    else DeviceEventEmitter.emit('dateChange', { id: nativeProps.id, date: selectedDate.toISOString() })

    expect(nativeProps).toMatchObject({ date: '2026-03-01T09:00:00.000Z', mode: 'date', textColor: '#ffffff' })
    expect(onDateChange.mock.calls).toEqual([[selectedDate]])
  })
})
