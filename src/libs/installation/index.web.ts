import { browserState, changeState, checkPersistence } from './browserState'
import { keepAppOffline } from './keepAppOffline'
import type { Installation } from './types'

let offer: { prompt: () => Promise<unknown> } | undefined
let startUpdate: (() => void) | undefined

addEventListener('beforeinstallprompt', event => {
  offer = event as Event & typeof offer
})
addEventListener('appinstalled', () => {
  changeState({ isInstalled: true })
  void checkPersistence('persist')
})
addEventListener('load', () =>
  keepAppOffline(start => {
    startUpdate = start
    changeState({ hasUpdate: true })
  })
)

export const installation: Installation = {
  current: browserState.get,
  subscribe: listener => {
    // An installed app is granted what a tab was refused.
    const { isInstalled } = browserState.get()
    void checkPersistence(isInstalled ? 'persist' : 'persisted')
    return browserState.subscribe(listener)
  },
  install: async () => {
    // An offer can be used once.
    const shown = offer?.prompt()
    offer = undefined
    await shown
    return shown !== undefined
  },
  update: () => startUpdate?.()
}
