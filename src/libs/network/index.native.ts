import NetInfo from '@react-native-community/netinfo'

import type { Network } from './types'

// Without this, and before any other call, the library polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false })

let isConnected = true
NetInfo.addEventListener(state => {
  isConnected = state.isConnected !== false
})

export const network: Network = {
  isConnected: () => isConnected,
  subscribe: onChange => NetInfo.addEventListener(() => onChange())
}
