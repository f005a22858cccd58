import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAction } from './useAction.js'
import { useLeaveGuard } from './useLeaveGuard.jsx'

function describeIssue (issue, t) {
  if (issue.origin === 'string' && issue.code === 'too_small') return t('common.validation.required')
  if (issue.origin === 'string' && issue.code === 'too_big')
    return t('common.validation.tooLong', { maximum: issue.maximum })
  return t('common.validation.invalid')
}

function getChangedValues (values, { defaultValues }) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== defaultValues[name]))
}

/**
 * A form validated by `schema`, with the members of useLeaveGuard. `onSubmit(values, changedValues)` saves it; saving
 * only `changedValues` keeps what another device changed while the form was open.
 */
export function useRecordForm ({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }) })
  const [submitForm] = useAction(() =>
    form.handleSubmit(values => onSubmit(values, getChangedValues(values, form.formState)))()
  )
  return { form, submitForm, ...useLeaveGuard(form.formState.isDirty) }
}
