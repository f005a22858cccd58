// The classes that Expo's native runtime installs as `globalThis.expo`.
import { EventEmitter as NodeEventEmitter } from 'node:events'

class EventEmitter {
  #emitter = new NodeEventEmitter()

  addListener (eventName, listener) {
    this.#emitter.on(eventName, listener)
    return { remove: () => this.removeListener(eventName, listener) }
  }

  removeListener (eventName, listener) {
    this.#emitter.off(eventName, listener)
  }

  removeAllListeners (eventName) {
    this.#emitter.removeAllListeners(eventName)
  }

  emit (eventName, payload) {
    this.#emitter.emit(eventName, payload)
  }
}

export class SharedObject extends EventEmitter {
  isReleased = false

  release () {
    this.isReleased = true
  }

  assertNotReleased () {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released')
  }
}

globalThis.expo = { EventEmitter, NativeModule: EventEmitter, SharedObject, SharedRef: SharedObject, modules: {} }
