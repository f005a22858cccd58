import { LIMITS, signInCodeSchema } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignInCode, selectPendingSignIn, signIn } from '../../../store/account/index.js'
import { Button, Notice, Screen, Text, TextField } from '../../../ui/index.js'
import { useAccountAction } from '../../hooks/useAccountAction.js'
import { useSignInField } from './useSignInField.js'

const CODE_PLACEHOLDER = '-'.repeat(LIMITS.signInCodeLength)

export function SignInCodeScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const email = useSelector(selectPendingSignIn)?.email
  const [isResent, setIsResent] = useState(false)

  const { fieldProps, buttonProps } = useSignInField({
    schema: signInCodeSchema,
    invalidMessage: t('account.code.invalid', { length: LIMITS.signInCodeLength }),
    onSubmit: code => dispatch(signIn(code))
  })

  const resendAction = useAccountAction(async () => {
    setIsResent(false)
    await dispatch(requestSignInCode(email))
    setIsResent(true)
    fieldProps.onChangeText('')
  })

  return (
    <Screen
      title={t('account.code.title')}
      footer={<Button variant="primary" label={t('account.code.submit')} {...buttonProps} />}
    >
      <View>
        <Text color="secondary">{t('account.code.message', { length: LIMITS.signInCodeLength })}</Text>
        <Text variant="label" numberOfLines={2}>
          {email}
        </Text>
      </View>
      <TextField
        autoFocus
        isLabelHidden
        variant="time"
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        placeholder={CODE_PLACEHOLDER}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...fieldProps}
      />
      {resendAction.errorMessage && <Notice tone="error" message={resendAction.errorMessage} />}
      {isResent && !fieldProps.error && <Notice tone="success" message={t('account.code.resent')} />}
      <Button
        icon="email-sync-outline"
        label={t('account.code.resend')}
        isLoading={resendAction.isPending}
        onPress={resendAction.runAction}
      />
      <Button
        icon="pencil-outline"
        label={t('account.code.changeEmail')}
        onPress={() => navigation.popTo('SignInEmail')}
      />
    </Screen>
  )
}
