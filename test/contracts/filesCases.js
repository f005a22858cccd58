import { assertEqual, assertRejects } from './assertions.js'

const ALL_BYTE_VALUES = Array.from({ length: 256 }, (_, index) => index)

export const filesCases = [
  {
    title: 'files writes every byte value, creating parent directories',
    async run ({ files }) {
      await files.writeBytes('write/nested/data.bin', Uint8Array.from(ALL_BYTE_VALUES))
      assertEqual([...await files.readBytes('write/nested/data.bin')], ALL_BYTE_VALUES)
      assertEqual(typeof await files.getUri('write/nested/data.bin'), 'string')
    }
  },
  {
    title: 'files replaces an existing file and leaves no other file beside it',
    async run ({ files }) {
      await files.writeBytes('replace/data.bin', Uint8Array.of(1, 2, 3))
      await files.writeBytes('replace/data.bin', Uint8Array.of(4))
      assertEqual([...await files.readBytes('replace/data.bin')], [4])
      assertEqual(await files.listFiles('replace'), ['data.bin'])
    }
  },
  {
    title: 'files rejects only the read of a missing path',
    async run ({ files }) {
      assertEqual(await files.getUri('missing/data.bin'), null)
      assertEqual(await files.listFiles('missing'), [])
      await files.remove('missing/data.bin')
      await assertRejects(files.readBytes('missing/data.bin'))
    }
  },
  {
    title: 'files writes a temporary file as UTF-8, and importing it moves it',
    async run ({ files }) {
      const uri = await files.writeTemporaryFile('export 1.csv', 'é🎯')
      await files.importFile(uri, 'import/export.csv')
      assertEqual([...await files.readBytes('import/export.csv')], [0xC3, 0xA9, 0xF0, 0x9F, 0x8E, 0xAF])
      await assertRejects(files.importFile(uri, 'import/copy.csv'))
    }
  },
  {
    title: 'files removes the temporary files and keeps the documents',
    async run ({ files }) {
      await files.writeBytes('keep/data.bin', Uint8Array.of(1))
      const uri = await files.writeTemporaryFile('export.csv', 'Date')
      await files.removeTemporaryFiles()
      await assertRejects(files.importFile(uri, 'keep/export.csv'))
      assertEqual(await files.listFiles('keep'), ['data.bin'])
    }
  },
  {
    title: 'files removes one file, or a directory with its contents',
    async run ({ files }) {
      for (const path of ['remove/a.bin', 'remove/b.bin', 'remove-sibling/c.bin']) {
        await files.writeBytes(path, Uint8Array.of(1))
      }
      await files.remove('remove/a.bin')
      assertEqual(await files.listFiles('remove'), ['b.bin'])
      await files.remove('remove')
      assertEqual(await files.getUri('remove/b.bin'), null)
      assertEqual(await files.listFiles('remove-sibling'), ['c.bin'])
    }
  }
]
