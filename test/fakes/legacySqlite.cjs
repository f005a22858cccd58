// Node's own loader compiles the asm.js build once per process. Jest's would interpret it again for each spec file.
const requireOutsideSandbox = process.getBuiltinModule('node:module').createRequire(__filename)

// This old Emscripten build installs an uncaughtException listener that would hide test failures.
const previousListeners = process.listeners('uncaughtException')
module.exports = requireOutsideSandbox('sqlite-3.8')
for (const listener of process.listeners('uncaughtException')) {
  if (!previousListeners.includes(listener)) process.removeListener('uncaughtException', listener)
}
