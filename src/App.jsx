import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'
import { Provider, useDispatch, useSelector } from 'react-redux'

import { i18n } from './i18n/index.js'
import { PlatformContext, usePlatform } from './platformContext.js'
import { ScreenErrorBoundary } from './screens/components/ErrorScreen.jsx'
import { LaunchGate } from './screens/components/LaunchGate.jsx'
import { Navigator } from './screens/Navigator.jsx'
import { createStore } from './store/index.js'
import { selectThemeName } from './store/settings/index.js'
import { startSync } from './store/sync/index.js'
import { DoubleTapProvider, ThemeProvider, ToastHost } from './ui/index.js'

/** `platform` is described in docs/platform.md. An entry point that needs the store passes its own as `store`. */
export function App ({ platform, store: providedStore }) {
  const [store] = useState(() => providedStore ?? createStore(platform))
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <DoubleTapProvider><AppContent /></DoubleTapProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </PlatformContext>
  )
}

function AppContent () {
  const dispatch = useDispatch()
  const themeName = useSelector(selectThemeName)
  const { appearance } = usePlatform()
  useEffect(() => dispatch(startSync()), [dispatch])
  useEffect(() => appearance.setColorScheme(themeName), [appearance, themeName])
  return (
    <ThemeProvider themeName={themeName}>
      <ScreenErrorBoundary>
        <LaunchGate>
          <Navigator />
        </LaunchGate>
      </ScreenErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  )
}
