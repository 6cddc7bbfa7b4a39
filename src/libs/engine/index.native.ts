import { createEngine } from './createEngine'
import { phonePlatform } from './phone/phonePlatform'

export const engine = createEngine(phonePlatform)
