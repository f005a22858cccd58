import { createInstance } from 'i18next'

import { en } from './resources/en/index.js'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders the result as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false }
})
