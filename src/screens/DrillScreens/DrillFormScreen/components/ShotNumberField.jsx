import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Chip, Field } from '../../../../ui/index.js'

/** Selects any of the shot numbers from 2 to `shotCount`. */
export function ShotNumberField ({ label, shotCount, value, onToggle }) {
  const styles = useStyles(createStyles)
  if (shotCount < 2) return null
  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={styles.grid}>
        {Array.from({ length: shotCount - 1 }, (_, index) => index + 2).map(number => (
          <Chip
            key={number}
            role="checkbox"
            label={String(number)}
            isSelected={value.includes(number)}
            onPress={() => onToggle(number)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  )
}

function createStyles ({ unit }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: unit },
    chip: { width: unit * 9.5, paddingHorizontal: 0 }
  }
}
