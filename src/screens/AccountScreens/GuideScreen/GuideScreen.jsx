import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { usePlatform } from '../../../platformContext.js'
import { updateSettings } from '../../../store/settings/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, Screen } from '../../../ui/index.js'
import { useAction } from '../../hooks/useAction.js'
import { GuideCard } from './components/GuideCard.jsx'

const STEPS = ['start', 'beep', 'shoot']

export function GuideScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { components: { Pager }, microphone } = usePlatform()
  const styles = useStyles(createStyles)
  const [pageIndex, setPageIndex] = useState(0)
  const [isPermissionGranted, setIsPermissionGranted] = useState(false)

  useEffect(() => {
    microphone.getPermission().then(permission => setIsPermissionGranted(permission === 'granted'))
  }, [microphone])

  // A denied permission also ends the guide; the Timer then shows MicrophoneNotice.
  const [handleFinish] = useAction(async () => {
    if (!isPermissionGranted) await microphone.requestPermission()
    dispatch(updateSettings({ guideSeen: true }))
    if (navigation.canGoBack()) navigation.goBack()
    else navigation.replace('Home')
  })

  const finishProps = isPermissionGranted
    ? { label: t('common.done') }
    : { label: t('guide.allowMicrophone'), icon: 'microphone' }
  const footer = pageIndex < STEPS.length - 1
    ? <Button variant="primary" label={t('guide.next')} onPress={() => setPageIndex(pageIndex + 1)} />
    : <Button variant="primary" onPress={handleFinish} {...finishProps} />

  return (
    <Screen title={t('guide.title')} isScrollable={false} footer={footer}>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex} style={styles.pager}>
        {STEPS.map(step => <View key={step} style={styles.page}><GuideCard step={step} /></View>)}
      </Pager>
      <View
        accessible
        role="img"
        aria-label={t('guide.step', { number: pageIndex + 1, total: STEPS.length })}
        style={styles.dots}
      >
        {STEPS.map((step, index) => (
          <View key={step} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  )
}

function createStyles ({ colors, unit }) {
  return {
    pager: { flex: 1, marginHorizontal: -unit * 2 },
    page: { flex: 1 },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: unit, paddingVertical: unit },
    dot: { width: unit * 1.5, height: unit * 1.5, borderRadius: unit, backgroundColor: colors.outline },
    currentDot: { width: unit * 5, backgroundColor: colors.highlight }
  }
}
