import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer
} from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState
} from 'react'

import { useTheme } from '/app/theme'
import { Companions } from '/app/view/App/Companions'
import { CrashNotice } from '/app/view/App/CrashNotice'
import { expectMap } from '/app/view/App/mapExpected'
import { WarmUp } from '/app/view/App/WarmUp'
import { goBack, navigation } from '/app/view/navigation'
import { routes } from '/app/view/routes'
import { onUnhandledBack } from '/libs/systemBack'
import { t } from '/locales/translate'
import { CrashBoundary } from '/ui/CrashBoundary'
import { Screen } from '/ui/Screen'

const Stack = createStackNavigator<Record<string, object | undefined>>()
const screens = Object.entries(routes.screens) as [
  string,
  ComponentType<object>
][]

// A swipe from the edge belongs to the map, and would slip past a form's question.
const OPTIONS = {
  headerShown: false,
  gestureEnabled: false,
  cardStyle: { flex: 1 }
}

const crashScreen = (reason: string, retry: () => void): ReactElement => (
  <Screen
    title={t('common.crashTitle')}
    onBack={navigation.canGoBack() ? goBack : undefined}
  >
    <CrashNotice reason={reason} onRetry={retry} />
  </Screen>
)

const leaveScreen = (cause: 'back' | 'escape'): boolean => {
  // One Escape too many must not close the project.
  const stays =
    cause === 'escape' && navigation.getCurrentRoute()?.name === 'map'
  const canLeave = !stays && navigation.canGoBack()
  if (canLeave) goBack()
  return canLeave
}

export const Screens = (): ReactElement => {
  const { scheme, colors } = useTheme()
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme
  // A file that started the app opens a map at once, which needs the navigator.
  const [isReady, setIsReady] = useState(false)
  useEffect(() => onUnhandledBack(leaveScreen), [])

  return (
    <>
      <NavigationContainer
        ref={navigation}
        onReady={() => setIsReady(true)}
        onStateChange={expectMap}
        documentTitle={{ enabled: false }}
        theme={{
          ...base,
          colors: { ...base.colors, background: colors.ground }
        }}
      >
        {/* The map stays attached under the table, so that it is there at once on the way back. */}
        <Stack.Navigator
          initialRouteName="projects"
          screenOptions={OPTIONS}
          detachInactiveScreens={false}
        >
          {screens.map(([name, Content]) => (
            <Stack.Screen key={name} name={name}>
              {({ route }) => (
                <CrashBoundary fallback={crashScreen}>
                  <Content {...route.params} />
                </CrashBoundary>
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {isReady && <Companions of={routes.appCompanions} />}
      <WarmUp />
    </>
  )
}
