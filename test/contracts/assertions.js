// The cases also run inside a browser page, where neither Jest nor node:assert exists.

export function assertEqual (actual, expected) {
  const [actualJson, expectedJson] = [actual, expected].map(value => JSON.stringify(value))
  if (actualJson !== expectedJson) throw new Error(`Expected ${expectedJson}, received ${actualJson}`)
}

export async function assertRejects (promise, messagePattern = /./) {
  const [{ status, reason }] = await Promise.allSettled([promise])
  assertEqual(status, 'rejected')
  // `instanceof` fails for errors from Node's built-in modules, which Jest loads in another realm.
  assertEqual(Object.prototype.toString.call(reason), '[object Error]')
  if (!messagePattern.test(reason.message)) {
    throw new Error(`Expected a message matching ${messagePattern}, received "${reason.message}"`)
  }
}
