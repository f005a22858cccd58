import { FlashList } from '@shopify/flash-list'
import { sort } from 'd3-array'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import packageJson from '../../../../package.json'
import { useStyles } from '../../../styles/index.js'
import { Button, Card, Dialog, ListRow, Screen, SectionTitle, Text } from '../../../ui/index.js'
import licenses from './licenses.json'

const listLibraryNames = () =>
  sort(new Set(licenses.flatMap(license => license.names)), name => name.replace('@', '').toLowerCase())

export function AboutScreen () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [libraryNames] = useState(listLibraryNames)
  const [selectedName, setSelectedName] = useState(null)

  const header = (
    <View style={styles.header}>
      <Card>
        <Text variant="display">{t('common.appName')}</Text>
        <Text color="secondary">{t('settings.version', { version: packageJson.version })}</Text>
      </Card>
      <SectionTitle>{t('settings.licenses')}</SectionTitle>
    </View>
  )

  return (
    <Screen title={t('settings.about')} isScrollable={false}>
      <FlashList
        data={libraryNames}
        renderItem={({ item: name }) => <ListRow title={name} onPress={() => setSelectedName(name)} />}
        ListHeaderComponent={header}
      />
      {selectedName !== null && <LicenseDialog libraryName={selectedName} onDismiss={() => setSelectedName(null)} />}
    </Screen>
  )
}

function LicenseDialog ({ libraryName, onDismiss }) {
  const { t } = useTranslation()
  // Two versions of a library can have different licenses.
  const paragraphs = licenses.filter(({ names }) => names.includes(libraryName)).flatMap(license => license.paragraphs)
  return (
    <Dialog title={libraryName} actions={<Button label={t('common.done')} onPress={onDismiss} />} onDismiss={onDismiss}>
      {paragraphs.map((paragraph, index) => <Text key={index}>{paragraph}</Text>)}
    </Dialog>
  )
}

function createStyles ({ unit }) {
  return { header: { gap: unit, paddingVertical: unit / 2 } }
}
