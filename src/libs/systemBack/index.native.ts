import { BackHandler } from 'react-native'

import type { OnSystemBack, OnUnhandledBack } from './types'

export const onSystemBack: OnSystemBack = handler => {
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    handler
  )
  return () => subscription.remove()
}

/** On phones the navigator hears it by itself. */
export const onUnhandledBack: OnUnhandledBack = () => () => undefined
