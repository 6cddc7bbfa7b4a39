import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess
} from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { stageFolder, stageOfferedFile } from './phoneFiles'
import type { FilePicker } from './types'

const noneIfCancelled = (error: unknown): [] => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return []
  }
  throw error
}

const pickFolder: FilePicker['pickFolder'] = async ({ onChosen }) => {
  const chosen = await pickDirectory({ requestLongTermAccess: false }).catch(
    noneIfCancelled
  )
  if (!('uri' in chosen)) return []
  onChosen()
  return stageFolder(chosen.uri).finally(() =>
    releaseSecureAccess([chosen.uri])
  )
}

export const filePicker: FilePicker = {
  pickFolder: Platform.OS === 'ios' ? pickFolder : null,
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
