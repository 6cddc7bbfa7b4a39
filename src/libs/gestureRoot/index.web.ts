// Gestures need no root in the browser, and importing one would load them and Reanimated at start-up.
export { View as GestureRoot } from 'react-native'
