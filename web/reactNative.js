export * from 'react-native-web'

/** react-native-modal listens for Android's back button everywhere, and the web's own version logs an error. */
export const BackHandler = {
  addEventListener: () => ({ remove: () => undefined })
}
