import { basename } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { device } from '/tests/device'
import { temporaryCopy } from '/tests/temporaryCopy'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = (error: object) => 'code' in error

export const pick = async () => {
  const paths = device.filesToPick.shift()
  if (!paths)
    throw Object.assign(new Error('Cancelled'), {
      code: errorCodes.OPERATION_CANCELED
    })
  return paths.map(path => ({
    uri: pathToFileURL(path).href,
    name: basename(path)
  }))
}

export const keepLocalCopy = async ({
  files
}: {
  files: { uri: string; fileName: string }[]
}) =>
  files.map(({ uri, fileName }) => {
    try {
      return {
        status: 'success',
        localUri: temporaryCopy(fileURLToPath(uri), fileName)
      }
    } catch (error) {
      return { status: 'error', copyError: String(error) }
    }
  })

export const pickDirectory = async () => (await pick())[0]
export const releaseSecureAccess = async () => null
