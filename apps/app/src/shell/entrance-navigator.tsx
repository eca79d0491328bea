import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from '@/platform/reduced-motion'
import { ForgotPasswordScreen, RegisterScreen, SignInScreen } from '@/screens/entrance-screens'
import type { EntranceRoutes } from '@/screens/routes'
import { NavigationRoot } from './navigation-root'

const Stack = createNativeStackNavigator<EntranceRoutes>()

const ADDRESSES = {
  initialRouteName: 'SignIn',
  // Any other address shows the sign-in and stays in the address bar, so that a reload does not lose it.
  screens: { SignIn: { path: '', alias: ['*'] }, Register: 'register', ForgotPassword: 'forgot-password' },
}

export function EntranceNavigator({ startAt }: { startAt: string }): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <NavigationRoot addresses={ADDRESSES as never} startAt={startAt}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  )
}
