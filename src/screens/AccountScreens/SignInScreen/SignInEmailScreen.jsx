import { emailSchema } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { requestSignInCode } from '../../../store/account/index.js'
import { Button, Screen, Text, TextField } from '../../../ui/index.js'
import { useSignInField } from './useSignInField.js'

export function SignInEmailScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  const { fieldProps, buttonProps } = useSignInField({
    schema: emailSchema,
    invalidMessage: t('account.email.invalid'),
    async onSubmit (email) {
      await dispatch(requestSignInCode(email))
      if (navigation.isFocused()) navigation.navigate('SignInCode')
    }
  })

  return (
    <Screen
      title={t('account.email.title')}
      footer={<Button variant="primary" label={t('account.email.submit')} {...buttonProps} />}
    >
      <TextField
        autoFocus
        label={t('account.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...fieldProps}
      />
      <Text color="secondary">{t('account.email.message')}</Text>
    </Screen>
  )
}
