import {
  errorCodes,
  isErrorWithCode,
  pick
} from '@react-native-documents/picker'

import { stageOfferedFile } from './phoneFiles'
import type { FilePicker } from './types'

const noneIfCancelled = (error: unknown): [] => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return []
  }
  throw error
}

export const filePicker: FilePicker = {
  pick: async ({ multiple = true, onChosen } = {}) => {
    const chosen = await pick({
      mode: 'import',
      allowMultiSelection: multiple
    }).catch(noneIfCancelled)
    if (chosen.length > 0) onChosen?.()
    return Promise.all(
      chosen.map(({ uri, name }) =>
        stageOfferedFile({ uri, name: name ?? 'file' })
      )
    )
  }
}
