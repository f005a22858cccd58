import { LIMITS } from '@beepmark/protocol'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { addPhotos } from '../../../../store/photos/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Button, ButtonRow, Icon, LoadingState, SectionTitle, Text, Touchable } from '../../../../ui/index.js'
import { PhotoImage } from '../../../components/PhotoImage.jsx'
import { useAction } from '../../../hooks/useAction.js'

const ERROR_MESSAGE_KEYS = { photo_limit: 'photos.limit', permission_denied: 'photos.denied' }

export function PhotoSection ({ session, photos }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const max = LIMITS.photosPerSession
  const [handleAdd, isAdding] = useAction(
    source => dispatch(addPhotos(session, source)),
    error => t(ERROR_MESSAGE_KEYS[error.code] ?? 'photos.failed', { max })
  )

  function renderThumbnail (photo, index) {
    const label = t('photos.label', { number: index + 1 })
    const fallback = <Icon name="image-off-outline" color="secondary" size="large" label={t('photos.unavailable')} />
    const handlePress = () => navigation.navigate('PhotoViewer', { sessionId: session.id, photoId: photo.id })
    return (
      <View key={photo.id} style={styles.cell}>
        <Touchable aria-label={label} style={styles.thumbnail} onPress={handlePress}>
          <PhotoImage photo={photo} label={label} resizeMode="cover" fallback={fallback} />
        </Touchable>
      </View>
    )
  }

  return (
    <>
      <SectionTitle>{t('photos.title')}</SectionTitle>
      {photos.length === 0 && !isAdding ? <Text color="secondary">{t('photos.empty')}</Text> : (
        <View style={styles.grid}>
          {photos.map(renderThumbnail)}
          {isAdding && <View style={styles.cell}><View style={styles.thumbnail}><LoadingState /></View></View>}
        </View>
      )}
      {photos.length >= max ? <Text color="secondary">{t('photos.limit', { max })}</Text> : (
        <ButtonRow>
          <Button icon="camera-outline" label={t('photos.camera')} onPress={() => handleAdd('camera')} />
          <Button icon="image-multiple-outline" label={t('photos.library')} onPress={() => handleAdd('library')} />
        </ButtonRow>
      )}
    </>
  )
}

function createStyles ({ colors, radius, unit }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -unit / 2 },
    cell: { width: '33.33%', aspectRatio: 1, padding: unit / 2 },
    thumbnail: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius,
      backgroundColor: colors.card
    }
  }
}
