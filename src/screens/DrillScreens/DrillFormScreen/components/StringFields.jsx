import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { Button, IconButton } from '../../../../ui/index.js'
import { FormTextField } from '../../../components/FormTextField.jsx'

/** The typed shot count of each string. `onChange({ shotCounts })` adds or removes a string. */
export function StringFields ({ control, shotCounts, onChange }) {
  const { t } = useTranslation()
  const hasStrings = shotCounts.length > 1
  const addString = () => onChange({ shotCounts: [...shotCounts, shotCounts.at(-1)] })
  const removeString = stringIndex => onChange({ shotCounts: shotCounts.filter((_, index) => index !== stringIndex) })

  return (
    <>
      {shotCounts.map((_, index) => (
        <FormTextField
          key={index}
          selectTextOnFocus
          control={control}
          name={`shotCounts.${index}`}
          inputMode="numeric"
          label={hasStrings ? t('drills.stringShotCount', { number: index + 1 }) : t('drills.shotCount')}
          hint={hasStrings && index === shotCounts.length - 1 && t('drills.stringsHint')}
          action={hasStrings && (
            <IconButton
              isFilled
              icon="close"
              label={t('drills.removeString', { number: index + 1 })}
              onPress={() => removeString(index)}
            />
          )}
        />
      ))}
      {shotCounts.length < LIMITS.stringsPerCourse && (
        <Button icon="plus" label={t('drills.addString')} onPress={addString} />
      )}
    </>
  )
}
