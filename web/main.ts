import { AppRegistry } from 'react-native'

import { App } from '/app/view/App'

AppRegistry.registerComponent('GisMap', () => App)
AppRegistry.runApplication('GisMap', {
  rootTag: document.getElementById('root')
})

// Absent on plain HTTP and in some private windows, where the app works while it is online.
if ('serviceWorker' in navigator) {
  window.addEventListener(
    'load',
    () => void navigator.serviceWorker.register('./serviceWorker.js')
  )
}
