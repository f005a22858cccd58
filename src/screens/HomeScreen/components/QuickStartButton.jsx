import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { startQuickSession, useQuickStartTemplateQuery } from '../../../store/sessions/index.js'
import { preloadTimer } from '../../../store/timer/index.js'
import { joinDetails } from '../../../tools/text.js'
import { Button } from '../../../ui/index.js'
import { useAction } from '../../hooks/useAction.js'

export function QuickStartButton () {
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
  const caption = template
    ? joinDetails([template.drillType, template.firearm?.name, t(`common.mode.${template.mode}`)])
    : ' '
  return <Button isLarge variant="primary" label={t('home.quickStart')} caption={caption} onPress={handleQuickStart} />
}
