import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { findDrillByName } from '../../../domain/drills.js'
import { useDrillsQuery } from '../../../store/drills/index.js'
import { Button, IconButton, ListRow, Screen, SectionTitle, Text } from '../../../ui/index.js'
import { describeDrill, getDrillDescription } from '../../components/describeSetup.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'

/** A tapped drill becomes the parameter `pickedDrill` of the route `returnRouteName`, by default New Session. */
export function DrillsScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const returnRouteName = route.params?.returnRouteName ?? 'NewSession'

  function renderRow (drill, index, drills) {
    const drillId = drill.id ?? drill.builtInKey
    const description = getDrillDescription(drill, t)
    const handleEdit = () => navigation.navigate('DrillForm', { drillId })
    return (
      <ListRow
        key={drillId}
        title={drill.name}
        color="highlight"
        subtitle={describeDrill({ setup: drill, course: drill.course }, t)}
        action={(
          <View>
            {returnRouteName === 'NewSession' && (
              <IconButton
                icon="chart-line"
                color="secondary"
                label={t('stats.drills.open', { name: drill.name })}
                onPress={() => navigation.navigate('DrillProgress', { drillType: drill.name })}
              />
            )}
            <IconButton
              icon="pencil-outline"
              color="secondary"
              label={t('drills.editNamed', { name: drill.name })}
              onPress={handleEdit}
            />
          </View>
        )}
        onPress={() => navigation.popTo(returnRouteName, { pickedDrill: { name: drill.name } }, { merge: true })}
      >
        {Boolean(description) && <Text>{description}</Text>}
        {findDrillByName(drills, drill.name) !== drill && <Text color="danger">{t('drills.duplicateNotice')}</Text>}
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
      <IncompleteLogNotice />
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
