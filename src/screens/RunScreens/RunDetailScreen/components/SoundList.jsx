import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatSeconds } from '../../../../tools/time.js'
import { DoubleTapGuard } from '../../../../ui/DoubleTapGuard.jsx'
import { Icon, ListRow, SectionTitle } from '../../../../ui/index.js'

/** The `sounds` of getUncountedSounds. One tap makes one a shot, and moves the next row to the tapped position. */
export function SoundList ({ sounds, onCount }) {
  const { t } = useTranslation()
  return (
    <View>
      <SectionTitle>{t('run.sounds.title')}</SectionTitle>
      {sounds.map(sound => {
        const seconds = formatSeconds(sound.timeMs)
        return (
          <DoubleTapGuard key={sound.timeMs}>
            <ListRow
              aria-label={t('run.sounds.count', { seconds })}
              title={t(sound.isIgnored ? 'run.sounds.ignored' : 'run.sounds.belowThreshold')}
              subtitle={t('run.at', { seconds })}
              right={<Icon name="plus-circle-outline" color="highlight" size="large" />}
              hasChevron={false}
              onPress={() => onCount(sound)}
            />
          </DoubleTapGuard>
        )
      })}
    </View>
  )
}
