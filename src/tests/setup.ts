import { phone } from '/tests/phone'

jest.mock('/libs/engine/phone/phonePlatform', () => ({
  phonePlatform: require('/tests/nodeEnginePlatform').nodeEnginePlatform
}))

afterAll(phone.discard)
