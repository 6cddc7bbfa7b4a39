import { rmSync } from 'node:fs'

import {
  act,
  cleanup,
  fireEvent,
  render,
  screen
} from '@testing-library/react-native'

import { resetDevice } from './device'
import { nativeMap } from './nativeMap'
import { phone } from './phone'
import { tieTimersToPower } from './timers'

/** They hold no state of the app's, and the test's own imports must stay the ones that render. */
const KEPT_OVER_RESTART = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-svg',
  'date-fns',
  'proj4',
  'zod'
]

export const PATIENCE = { timeout: 30_000 }

let isRunning = false

tieTimersToPower()

/** A module of the running app. After a restart, one imported at the top belongs to the killed app. */
export const fromApp = <Module = any,>(name: string): Module => require(name)

/** Starts the real app on the phone's disk as it is, and waits for Projects or for `firstText`. */
export const renderApp = async (firstText?: RegExp): Promise<void> => {
  nativeMap.bundleAssets()
  // React Navigation reads it, and React Native warns of that at each start.
  Object.defineProperty(fromApp('react-native'), 'InteractionManager', {
    value: fromApp('react-native/Libraries/Interaction/InteractionManager')
      .default
  })
  const { App } = fromApp('/app/view/App')
  isRunning = true
  render(<App />)
  // Storage and the engine answer when they will, as on a phone. Wait with `findBy`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  await (firstText
    ? see(firstText)
    : screen.findByRole('button', { name: 'New Project' }, PATIENCE))
}

/** Storage goes first, so that nothing is saved on the way out. */
const killApp = async (): Promise<void> => {
  isRunning = false
  await phone.powerOff()
  cleanup()
  await new Promise(setImmediate)
  await phone.powerOff()
  for (const name of KEPT_OVER_RESTART) {
    const kept = require(name)
    jest.doMock(name, () => kept)
  }
  jest.resetModules()
}

/** Kills the app with no warning, and starts it again with nothing but its disk. */
export const restartApp = async (): Promise<void> => {
  await killApp()
  await renderApp()
}

/** Waits for the topmost control of that name, and presses it. */
export const press = async (
  name: string | RegExp,
  role = 'button'
): Promise<void> => {
  const options = { name, disabled: false }
  const found = await screen.findAllByRole(role, options, PATIENCE)
  await act(async () => fireEvent.press(found.at(-1)!))
}

export const type = async (label: string, text: string): Promise<void> => {
  const found = await screen.findAllByLabelText(label, {}, PATIENCE)
  fireEvent.changeText(found.at(-1)!, text)
}

export const see = (text: string | RegExp): Promise<unknown> =>
  screen.findAllByText(text, {}, PATIENCE)

// Each test starts on a fresh install.
afterEach(async () => {
  if (!isRunning) return
  await killApp()
  for (const folder of ['documents', 'preferences'])
    rmSync(phone.folder(folder), { recursive: true })
  resetDevice()
})
