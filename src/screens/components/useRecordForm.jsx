import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui/index.js'
import { useAction } from './useAction.js'

function describeIssue (issue, t) {
  if (issue.origin === 'string' && issue.code === 'too_small') return t('common.validation.required')
  if (issue.origin === 'string' && issue.code === 'too_big') return t('common.validation.tooLong', { maximum: issue.maximum })
  return t('common.validation.invalid')
}

/**
 * A form validated by a protocol `schema`. Leaving with unsaved changes asks first: render `discardDialog`, and
 * navigate inside `leaveForm(() => …)` to leave without the question, as `onSubmit(values)` does after it has saved.
 */
export function useRecordForm ({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }) })
  const [submitForm, isSubmitting] = useAction(() => form.handleSubmit(values => onSubmit(values))())
  const [blockedAction, setBlockedAction] = useState(null)
  const isLeavingRef = useRef(false)

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action)
    else setBlockedAction(action)
  })

  function leaveForm (navigate) {
    isLeavingRef.current = true
    navigate()
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  )

  return { form, submitForm, isSubmitting, leaveForm, discardDialog }
}
