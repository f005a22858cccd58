import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatSeconds } from '../../../../tools/time.js'
import { Icon, ListRow, SectionTitle } from '../../../../ui/index.js'

/** The impulses that fell just short of counting. One tap makes one a shot. */
export function CandidateList ({ candidates, onAdd }) {
  const { t } = useTranslation()
  return (
    <View>
      <SectionTitle>{t('run.candidates.title')}</SectionTitle>
      {candidates.map(candidate => {
        const seconds = formatSeconds(candidate.timeMs)
        return (
          <ListRow
            key={candidate.timeMs}
            aria-label={t('run.candidates.add', { seconds })}
            title={t('run.candidates.row')}
            subtitle={t('run.at', { seconds })}
            right={<Icon name="plus-circle-outline" color="highlight" size="large" />}
            hasChevron={false}
            onPress={() => onAdd(candidate)}
          />
        )
      })}
    </View>
  )
}
