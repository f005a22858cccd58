// This old Emscripten build installs an uncaughtException listener that would hide test failures.
const previousListeners = process.listeners('uncaughtException')
module.exports = require('sqlite-3.8')
for (const listener of process.listeners('uncaughtException')) {
  if (!previousListeners.includes(listener)) process.removeListener('uncaughtException', listener)
}
