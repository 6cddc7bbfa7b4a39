import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'

import { useTheme } from '/app/theme'
import { queryClient } from '/app/view/data/queryClient'
import { StorageGate } from '/app/view/StorageGate'
import { EngineHolder } from '/libs/engine/EngineHolder'
import { GestureRoot } from '/libs/gestureRoot'
import { persistor, store } from '/redux/store'
import { PromptOutlet } from '/ui/Dialog/prompts'
import { ToastOutlet } from '/ui/Toast'

import { PreparedStorage } from './PreparedStorage'
import { Screens } from './Screens'
import { Translated } from './Translated'

export const App = (): ReactElement => {
  const { scheme, colors } = useTheme()

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <Translated>
              <StorageGate>
                <PersistGate persistor={persistor}>
                  <PreparedStorage>
                    <Screens />
                  </PreparedStorage>
                </PersistGate>
              </StorageGate>
            </Translated>
            <EngineHolder />
            <PromptOutlet />
            <ToastOutlet />
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}
