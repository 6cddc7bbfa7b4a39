import { removeWhatHermesLacks } from '/tests/hermes'
import { phone } from '/tests/phone'

jest.mock('/libs/engine/phone/phonePlatform', () => ({
  phonePlatform: require('/tests/nodeEnginePlatform').nodeEnginePlatform
}))

// Other specs may run the engine's own code, which never runs on Hermes.
if (expect.getState().testPath?.endsWith('.tsx')) {
  removeWhatHermesLacks()
  require('react-native-gesture-handler/jestSetup')
}

afterAll(phone.discard)
