import { getCountry, getNumberFormatSettings, uses24HourClock } from 'react-native-localize'

export function getLocale () {
  return {
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock()
  }
}
