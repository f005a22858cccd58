import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { selectPendingSignIn, selectUser } from '../store/account/index.js'
import { selectIsGuideSeen } from '../store/settings/index.js'
import { useTheme } from '../styles/index.js'
import { ScreenErrorBoundary } from './components/ErrorScreen.jsx'
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './routes.js'

const Stack = createNativeStackNavigator()

// The native header's buttons are smaller than 64 pt, so each Screen renders its own. iOS 26 enables the full-screen
// back gesture by default, which intercepts slider drags and lets an accidental swipe end a run.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

const PENDING_SIGN_IN_STATE = { routes: [{ name: 'SignIn' }, { name: 'SignInCode' }] }

const renderScreenLayout = ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>

export function Navigator () {
  const theme = useTheme()
  const user = useSelector(selectUser)
  const pendingSignIn = useSelector(selectPendingSignIn)
  const isGuideSeen = useSelector(selectIsGuideSeen)
  const signedInRouteName = isGuideSeen ? 'Home' : 'Guide'

  return (
    <NavigationContainer
      key={user?.id}
      initialState={pendingSignIn ? PENDING_SIGN_IN_STATE : undefined}
      theme={theme.isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={user ? signedInRouteName : 'SignIn'}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(user ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
