import { range } from 'd3-array'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Button, ButtonRow, Chip, Dialog, ListRow } from '../../../../ui/index.js'

const LIST_NAMES = ['reloadShots', 'transitionShots']

/** A row for each list of shot numbers in `values`. It opens a dialog with the numbers from 2 to `shotCount`. */
export function ShotNumberFields ({ shotCount, values, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [openListName, setOpenListName] = useState(null)
  const shotNumbers = range(2, shotCount + 1)
  const getSelectedNumbers = listName => shotNumbers.filter(number => values[listName].includes(number))
  const closeDialog = () => setOpenListName(null)
  if (shotNumbers.length === 0) return null

  // A shot has one label, so selecting it in one list removes it from the other.
  function toggleShotNumber (shotNumber) {
    const isAdded = !values[openListName].includes(shotNumber)
    for (const name of LIST_NAMES) {
      const otherNumbers = values[name].filter(number => number !== shotNumber)
      onChange({ [name]: name === openListName && isAdded ? [...otherNumbers, shotNumber] : otherNumbers })
    }
  }

  const selectOddNumbers = () =>
    onChange({ transitionShots: range(3, shotCount + 1, 2).filter(number => !values.reloadShots.includes(number)) })

  const actions = (
    <ButtonRow>
      {openListName === 'transitionShots' && <Button label={t('drills.twoPerTarget')} onPress={selectOddNumbers} />}
      <Button variant="primary" label={t('common.done')} onPress={closeDialog} />
    </ButtonRow>
  )

  return (
    <View>
      {LIST_NAMES.map(name => (
        <ListRow
          key={name}
          title={t(`drills.${name}`)}
          subtitle={getSelectedNumbers(name).join(', ') || t('drills.noShotNumbers')}
          onPress={() => setOpenListName(name)}
        />
      ))}
      {openListName && (
        <Dialog title={t(`drills.${openListName}`)} actions={actions} onDismiss={closeDialog}>
          <View style={styles.grid}>
            {shotNumbers.map(number => (
              <Chip
                key={number}
                role="checkbox"
                label={String(number)}
                isSelected={values[openListName].includes(number)}
                onPress={() => toggleShotNumber(number)}
                style={styles.chip}
              />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: unit },
    chip: { width: unit * 9.5, paddingHorizontal: 0 }
  }
}
