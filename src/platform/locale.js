import { getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize'

export function getLocale () {
  return {
    languageTag: getLocales()[0].languageTag,
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock()
  }
}
