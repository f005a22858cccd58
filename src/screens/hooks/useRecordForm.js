import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAction } from './useAction.js'
import { useLeaveGuard } from './useLeaveGuard.jsx'

function describeIssue (issue, t) {
  if (issue.origin === 'string' && issue.code === 'too_small') return t('common.validation.required')
  if (issue.origin === 'string' && issue.code === 'too_big') {
    return t('common.validation.tooLong', { maximum: issue.maximum })
  }
  return t('common.validation.invalid')
}

function getChangedValues (values, initialValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name])
  return Object.fromEntries(Object.entries(values).filter(isChanged))
}

/**
 * A form validated by `schema`, with the members of useLeaveGuard. `onSubmit(values, changedValues, options)` saves it;
 * saving only `changedValues` keeps what another device changed while the form was open. `options` is the argument of
 * `submitWithOptions`, and null after `submitForm`.
 */
export function useRecordForm ({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }) })
  const [submitWithOptions] = useAction(options => form.handleSubmit(values => {
    const initialValues = form.formState.defaultValues
    return onSubmit(values, getChangedValues(values, schema.safeParse(initialValues).data ?? initialValues), options)
  })())
  const submitForm = () => submitWithOptions(null)
  return { form, submitForm, submitWithOptions, ...useLeaveGuard(form.formState.isDirty) }
}
