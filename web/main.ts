import { AppRegistry } from 'react-native'

import { App } from '/app/view/App'

AppRegistry.registerComponent('GisMap', () => App)
AppRegistry.runApplication('GisMap', {
  rootTag: document.getElementById('root')
})
