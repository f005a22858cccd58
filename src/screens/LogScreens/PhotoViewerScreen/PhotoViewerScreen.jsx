import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { usePlatform } from '../../../platformContext.js'
import { deletePhoto, useSessionPhotosQuery } from '../../../store/photos/index.js'
import { useStyles } from '../../../styles/index.js'
import { clampNumber } from '../../../tools/numbers.js'
import { DeleteButton, EmptyState, IconButton, Screen } from '../../../ui/index.js'
import { PhotoImage } from '../../components/PhotoImage.jsx'
import { RecordBoundary } from '../../components/RecordBoundary.jsx'
import { useAction } from '../../hooks/useAction.js'

export function PhotoViewerScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const query = useSessionPhotosQuery(route.params.sessionId)
  return (
    <RecordBoundary
      queries={[{ ...query, data: query.data?.length === 0 ? null : query.data }]}
      screenTitle={t('photos.title')}
    >
      {photos => <PhotoViewer photos={photos} initialPhotoId={route.params.photoId} onClose={navigation.goBack} />}
    </RecordBoundary>
  )
}

function PhotoViewer ({ photos, initialPhotoId, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { Pager } = usePlatform().components
  const styles = useStyles(createStyles)
  const [requestedIndex, setRequestedIndex] = useState(photos.findIndex(photo => photo.id === initialPhotoId))
  const pageIndex = clampNumber(requestedIndex, 0, photos.length - 1)

  const [handleDelete] = useAction(async () => {
    await dispatch(deletePhoto(photos[pageIndex].id))
    if (photos.length === 1) onClose()
  })

  const renderPageButton = (icon, label, index) =>
    <IconButton isFilled icon={icon} label={label} disabled={!photos[index]} onPress={() => setRequestedIndex(index)} />

  const footer = (
    <View style={styles.footer}>
      {renderPageButton('chevron-left', t('photos.previous'), pageIndex - 1)}
      <View style={styles.fill}>
        <DeleteButton
          label={t('common.delete')}
          title={t('photos.delete.title')}
          message={t('photos.delete.message')}
          onConfirm={handleDelete}
        />
      </View>
      {renderPageButton('chevron-right', t('photos.next'), pageIndex + 1)}
    </View>
  )
  const fallback = (
    <View style={styles.fallback}>
      <EmptyState icon="image-off-outline" title={t('photos.unavailable')} message={t('photos.unavailableMessage')} />
    </View>
  )

  return (
    <Screen
      title={t('photos.viewerTitle', { number: pageIndex + 1, total: photos.length })}
      isScrollable={false}
      footer={footer}
    >
      <Pager key={photos.length} pageIndex={pageIndex} onPageChange={setRequestedIndex} style={styles.pager}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.fill}>
            {Math.abs(index - pageIndex) <= 1 && (
              <PhotoImage
                photo={photo}
                label={t('photos.label', { number: index + 1 })}
                resizeMode="contain"
                fallback={fallback}
              />
            )}
          </View>
        ))}
      </Pager>
    </Screen>
  )
}

function createStyles ({ unit }) {
  return {
    pager: { flex: 1, marginHorizontal: -unit * 2 },
    fill: { flex: 1 },
    fallback: { flex: 1, paddingHorizontal: unit * 2 },
    footer: { flexDirection: 'row', gap: unit }
  }
}
