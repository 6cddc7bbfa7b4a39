import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { bodyOf, ServerFault } from '/app/domain/sources/services/serverFaults'
import { inStagingFolder } from '/app/domain/storage/services/staging'
import { UserError } from '/errors/UserError'
import { utf8Text } from '/geo/files/utf8Text'
import { plainText } from '/geo/tiles/tileMetadata'
import type { NamedFile } from '/libs/files/types'
import { http } from '/libs/http'
import type { HttpResponse } from '/libs/http/types'

/** A server may think this long about a page before its first byte. */
export const PATIENCE_MS = 120_000

export type SaveAnswer = (
  address: string,
  onProgress?: (fraction: number) => void
) => Promise<NamedFile>

/** WFS 2.0 gives its reason with status 400. */
const checkAnswer = (response: HttpResponse): void => {
  const reason =
    response.status === 400 &&
    /ExceptionText>([^<]+)/.exec(utf8Text(response.bytes))?.[1]
  if (reason)
    throw new UserError('offline.reason.serviceException', {
      text: plainText(reason).slice(0, 200)
    })
  bodyOf(response)
}

/** The server is there, and does not do what was asked. */
export const isRejectedRequest = (error: unknown): boolean =>
  error instanceof ServerFault
    ? [400, 501].includes(error.status)
    : error instanceof UserError &&
      error.key === 'offline.reason.serviceException'

/** Lets `work` download answers into files, which are deleted when it ends. */
export const withAnswers = <Result>(
  { secret, signal }: UrlRequest,
  work: (save: SaveAnswer) => Promise<Result>
): Promise<Result> =>
  inStagingFolder(folder => {
    let count = 0
    return work(async (address, onProgress) => {
      const name = `answer-${++count}`
      const toPath = `${folder}/${name}`
      checkAnswer(
        await http.get(address, {
          secret,
          signal,
          toPath,
          onProgress,
          timeoutMs: PATIENCE_MS
        })
      )
      return { name, path: toPath }
    })
  })
