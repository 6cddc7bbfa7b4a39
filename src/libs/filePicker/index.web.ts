import { chooseBrowserFiles, stageBrowserFiles } from './browserFiles'
import type { FilePicker } from './types'

export const filePicker: FilePicker = {
  pick: async ({ multiple = true, onChosen } = {}) => {
    const chosen = await chooseBrowserFiles({ multiple })
    if (chosen.length > 0) onChosen?.()
    return stageBrowserFiles(chosen)
  },
  pickFolder: async () =>
    stageBrowserFiles(await chooseBrowserFiles({ webkitdirectory: true }))
}
