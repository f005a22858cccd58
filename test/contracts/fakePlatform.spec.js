import { createFakePlatform } from '../fakes/fakePlatform.js'
import { contractCases } from './index.js'

describe('the fake platform', () => {
  it.each(contractCases)('$title', ({ run }) => run(createFakePlatform()))
})
