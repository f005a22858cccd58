import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../../../store/account/index.js'
import { Button, ButtonRow, Card, SectionTitle, Text } from '../../../../ui/index.js'
import { DeleteAccountDialog } from './DeleteAccountDialog.jsx'
import { SignOutDialog } from './SignOutDialog.jsx'
import { SyncDetails } from './SyncDetails.jsx'
import { SyncNowButton } from './SyncNowButton.jsx'

export function AccountSection () {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  const [dialogName, setDialogName] = useState(null)
  const closeDialog = () => setDialogName(null)
  if (!user) return null

  return (
    <>
      <SectionTitle>{t('account.title')}</SectionTitle>
      <Card>
        <Text variant="label" numberOfLines={1}>{user.displayName}</Text>
        <Text color="secondary" numberOfLines={3}>{user.email}</Text>
      </Card>
      <Card><SyncDetails /></Card>
      <SyncNowButton />
      <ButtonRow>
        <Button label={t('account.signOut.button')} onPress={() => setDialogName('signOut')} />
        <Button variant="danger" label={t('account.delete.button')} onPress={() => setDialogName('delete')} />
      </ButtonRow>
      {dialogName === 'signOut' && <SignOutDialog onDismiss={closeDialog} />}
      {dialogName === 'delete' && <DeleteAccountDialog onDismiss={closeDialog} />}
    </>
  )
}
