import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDrillsQuery } from '../../../store/drills/index.js'
import { Button, IconButton, ListRow, Screen, SectionTitle, Text } from '../../../ui/index.js'
import { describeSetup, getDrillDescription } from '../../components/describeSetup.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'

export function DrillsScreen ({ navigation }) {
  const { t } = useTranslation()

  function renderRow (drill) {
    const drillId = drill.id ?? drill.builtInKey
    const description = getDrillDescription(drill, t)
    const handleEdit = () => navigation.navigate('DrillForm', { drillId })
    return (
      <ListRow
        key={drillId}
        title={drill.name}
        color="highlight"
        subtitle={describeSetup(drill, t)}
        action={(
          <IconButton
            icon="pencil-outline"
            color="secondary"
            label={t('drills.editNamed', { name: drill.name })}
            onPress={handleEdit}
          />
        )}
        onPress={() => navigation.popTo('NewSession', { pickedDrill: { ...drill } }, { merge: true })}
      >
        {Boolean(description) && <Text>{description}</Text>}
      </ListRow>
    )
  }

  const renderSection = (title, drills) =>
    drills.length > 0 && (
      <View>
        <SectionTitle>{title}</SectionTitle>
        {drills.map(renderRow)}
      </View>
    )

  const footer = (
    <Button variant="primary" icon="plus" label={t('drills.add')} onPress={() => navigation.navigate('DrillForm')} />
  )
  return (
    <Screen title={t('drills.title')} footer={footer}>
      <QueryBoundary queries={[useDrillsQuery()]}>
        {drills => (
          <>
            {renderSection(t('drills.custom'), drills.filter(drill => drill.id))}
            {renderSection(t('drills.builtIn'), drills.filter(drill => !drill.id))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  )
}
