import { readFileSync } from 'node:fs'

const readManifest = directory => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'))

it('lists each dependency of every workspace once in docs/dependencies.md', () => {
  const manifests = ['.', ...readManifest('.').workspaces].map(readManifest)
  const expectedNames = manifests
    .flatMap(({ dependencies, devDependencies }) => Object.keys({ ...dependencies, ...devDependencies }))
    .filter(name => !manifests.some(manifest => manifest.name === name))

  const packageCells = readFileSync('docs/dependencies.md', 'utf8').match(/(?<=^\| )`[^|]+/gm)

  expect(packageCells.flatMap(cell => cell.match(/[^`, ]+/g)).sort()).toEqual([...new Set(expectedNames)].sort())
})
