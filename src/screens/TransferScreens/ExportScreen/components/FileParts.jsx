import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../../platformContext.js'
import { ListRow, Notice } from '../../../../ui/index.js'
import { useAction } from '../../../hooks/useAction.js'

/** Lets the user share each file of an export that was too large for one. */
export function FileParts ({ files }) {
  const { t } = useTranslation()
  const { shareSheet } = usePlatform()
  const [sharedFiles, setSharedFiles] = useState([])

  const [shareFile] = useAction(async file => {
    if (await shareSheet.shareFile(file)) setSharedFiles([...sharedFiles, file])
  }, () => t('transfer.export.failed'))

  return (
    <>
      <Notice message={t('transfer.export.parts', { count: files.length })} />
      {files.map((file, index) => (
        <ListRow
          key={file.fileName}
          icon={sharedFiles.includes(file) ? 'check-circle-outline' : 'share-variant'}
          title={t('transfer.export.sharePart', { number: index + 1 })}
          subtitle={t(sharedFiles.includes(file) ? 'transfer.export.shared' : 'transfer.export.notShared')}
          onPress={() => shareFile(file)}
        />
      ))}
    </>
  )
}
