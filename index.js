import 'intl-pluralrules'
import 'react-native-get-random-values'
import 'react-native-url-polyfill/auto'

import { AppRegistry } from 'react-native'

import { App } from '/app/view/App'

import { name } from './app.json'

AppRegistry.registerComponent(name, () => App)
