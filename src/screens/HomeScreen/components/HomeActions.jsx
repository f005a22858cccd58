import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { startQuickSession, useQuickStartTemplateQuery } from '../../../store/sessions/index.js'
import { preloadTimer } from '../../../store/timer/index.js'
import { Button, ButtonRow } from '../../../ui/index.js'
import { useAction } from '../../components/useAction.js'

export function HomeActions () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { data: template } = useQuickStartTemplateQuery()

  const [handleQuickStart] = useAction(async () => {
    const session = await dispatch(startQuickSession())
    await dispatch(preloadTimer(session.id))
    navigation.navigate('Timer', { sessionId: session.id })
  })

  // A blank caption keeps the button's height while the template loads.
  const caption = template ? [template.drillType, template.firearm?.name, t(`common.mode.${template.mode}`)].filter(Boolean).join(' · ') : ' '

  return (
    <>
      <ButtonRow>
        <Button icon="history" label={t('home.history')} onPress={() => navigation.navigate('History')} />
        <Button icon="chart-line" label={t('home.stats')} onPress={() => navigation.navigate('Stats')} />
      </ButtonRow>
      <ButtonRow>
        <Button icon="pistol" label={t('home.firearms')} onPress={() => navigation.navigate('Firearms')} />
        <Button icon="cog-outline" label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
      </ButtonRow>
      <Button icon="plus" label={t('home.newSession')} onPress={() => navigation.navigate('NewSession')} />
      <Button isLarge variant="primary" label={t('home.quickStart')} caption={caption} onPress={handleQuickStart} />
    </>
  )
}
