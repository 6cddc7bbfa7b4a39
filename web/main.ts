import './withoutEval'

import i18next from 'i18next'
import { AppRegistry } from 'react-native'

import { App } from '/app/view/App'

i18next.on('languageChanged', language => {
  document.documentElement.lang = language
})

AppRegistry.registerComponent('GisMap', () => App)
AppRegistry.runApplication('GisMap', {
  rootTag: document.getElementById('root')
})

// Chromium starts an unseen fling after a quick drag, even under `touch-action: none`, and spends
// the next tap on stopping it. Only a cancelled move prevents that.
document.addEventListener(
  'touchmove',
  event => {
    const ownsGesture = event
      .composedPath()
      .some(
        node =>
          node instanceof Element &&
          getComputedStyle(node).touchAction === 'none'
      )
    if (ownsGesture && event.cancelable) event.preventDefault()
  },
  { passive: false }
)
