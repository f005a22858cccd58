import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { Button, EmptyState, ListRow, Screen, SectionTitle } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'

export function FirearmsScreen ({ navigation }) {
  const { t } = useTranslation()
  const isLogIncomplete = useIsLogIncomplete()

  const renderRow = ({ id, label, caliber, division, archived, sessionCount }) => (
    <ListRow
      key={id}
      icon={archived ? 'archive-outline' : 'pistol'}
      title={label}
      subtitle={`${caliber} · ${division}\n${t('common.sessionCount', { count: sessionCount })}`}
      onPress={() => navigation.navigate('FirearmForm', { firearmId: id })}
    />
  )

  function renderList (firearms) {
    if (firearms.length === 0) {
      return !isLogIncomplete && (
        <EmptyState icon="pistol" title={t('firearms.empty.title')} message={t('firearms.empty.message')} />
      )
    }
    const archivedFirearms = firearms.filter(firearm => firearm.archived)
    return (
      <>
        <View>{firearms.filter(firearm => !firearm.archived).map(renderRow)}</View>
        {archivedFirearms.length > 0 && (
          <View>
            <SectionTitle>{t('firearms.archived')}</SectionTitle>
            {archivedFirearms.map(renderRow)}
          </View>
        )}
      </>
    )
  }

  const footer = (
    <Button
      variant="primary"
      icon="plus"
      label={t('firearms.add')}
      onPress={() => navigation.navigate('FirearmForm')}
    />
  )
  return (
    <Screen title={t('firearms.title')} footer={footer}>
      <IncompleteLogNotice />
      <QueryBoundary queries={[useFirearmsQuery()]}>{renderList}</QueryBoundary>
    </Screen>
  )
}
