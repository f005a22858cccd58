import { groups } from 'd3-array'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSessionDaysQuery, useSessionMonthsQuery } from '../../../../store/history/index.js'
import { useStyles } from '../../../../styles/index.js'
import { getMonthRange } from '../../../../tools/dates.js'
import { Button, ButtonRow, Dialog, IconButton, Text, Touchable } from '../../../../ui/index.js'
import { IncompleteLogNotice } from '../../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../../components/QueryBoundary.jsx'

const ALL_DATES = { firstDay: null, lastDay: null }
const MONTH_PATTERNS = { title: 'MMM', name: 'MMMM yyyy' }
const DAY_PATTERNS = { caption: 'EEE', title: 'd', name: 'EEEE, MMMM d' }

/** A button for each of `dates` (ISO months or days), labeled with the date-fns `patterns`. */
function DateGrid ({ dates, patterns, onSelect }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.grid}>
      {dates.map(value => {
        const formatAs = pattern => format(parseISO(value), pattern)
        return (
          <View key={value} style={styles.cell}>
            <Touchable aria-label={formatAs(patterns.name)} style={styles.button} onPress={() => onSelect(value)}>
              {patterns.caption && <Text color="secondary">{formatAs(patterns.caption)}</Text>}
              <Text variant={patterns.caption ? 'title' : 'label'}>{formatAs(patterns.title)}</Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

function MonthDialog ({ filter, onSelectMonth, onSelectRange, onDismiss }) {
  const { t } = useTranslation()
  const query = useSessionMonthsQuery({ ...filter, ...ALL_DATES })
  const actions = <Button label={t('history.date.allDates')} onPress={() => onSelectRange(ALL_DATES)} />
  const message = query.data?.length === 0 && t('history.noMatch.message')
  return (
    <Dialog title={t('history.date.title')} message={message} actions={actions} onDismiss={onDismiss}>
      <IncompleteLogNotice />
      <QueryBoundary queries={[query]}>
        {months => groups(months, month => month.slice(0, 4)).reverse().map(([year, yearMonths]) => (
          <Fragment key={year}>
            <Text variant="label" color="secondary">{year}</Text>
            <DateGrid dates={yearMonths} patterns={MONTH_PATTERNS} onSelect={onSelectMonth} />
          </Fragment>
        ))}
      </QueryBoundary>
    </Dialog>
  )
}

function DayDialog ({ filter, month, onSelectMonth, onSelectRange, onDismiss }) {
  const { t } = useTranslation()
  const monthRange = getMonthRange(month)
  const query = useSessionDaysQuery({ ...filter, ...monthRange })
  const selectDay = day => onSelectRange({ firstDay: day, lastDay: day })
  const actions = (
    <ButtonRow>
      <Button label={t('history.date.otherMonth')} onPress={() => onSelectMonth(null)} />
      <Button variant="primary" label={t('history.date.wholeMonth')} onPress={() => onSelectRange(monthRange)} />
    </ButtonRow>
  )
  return (
    <Dialog title={format(parseISO(month), MONTH_PATTERNS.name)} actions={actions} onDismiss={onDismiss}>
      <QueryBoundary queries={[query]}>
        {days => <DateGrid dates={days} patterns={DAY_PATTERNS} onSelect={selectDay} />}
      </QueryBoundary>
    </Dialog>
  )
}

/** Sets the day range of `filter` in three taps: this button, a month, a day. It offers only dates with sessions. */
export function DateFilterButton ({ filter, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [month, setMonth] = useState(null)
  const StepDialog = month ? DayDialog : MonthDialog

  function closeDialog () {
    setIsOpen(false)
    setMonth(null)
  }

  function selectRange (range) {
    closeDialog()
    onChange(range)
  }

  return (
    <>
      <IconButton isFilled icon="calendar-search" label={t('history.date.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <StepDialog
          filter={filter}
          month={month}
          onSelectMonth={setMonth}
          onSelectRange={selectRange}
          onDismiss={closeDialog}
        />
      )}
    </>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -unit / 2 },
    cell: { width: '25%', padding: unit / 2 },
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: unit / 2,
      borderRadius: radius,
      backgroundColor: colors.button
    }
  }
}
