import { getNumberFormatSettings, uses24HourClock } from 'react-native-localize'

export function getLocale () {
  return {
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock()
  }
}
