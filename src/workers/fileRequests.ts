import type { FileRequest } from '/engine/jobs/types'

import type { FileAnswer, Source } from './engineProtocol'

interface FileRequests {
  /** Sends a job's request to the app, and waits for its `answer`. */
  ask: (
    send: (id: number, request: FileRequest) => void,
    request: FileRequest
  ) => Promise<Source | null>
  answer: (id: number, answer: FileAnswer) => Promise<void>
}

/** The app could not get the file, and knows why. */
export const UNAVAILABLE = 'FileUnavailable'

/** A callback over post-me cannot return anything, so the answer comes as a call of its own. */
export const createFileRequests = (): FileRequests => {
  const waiting = new Map<number, (answer: FileAnswer) => void>()
  let count = 0

  return {
    ask: async (send, request) => {
      const answer = await new Promise<FileAnswer>(resolve => {
        waiting.set(++count, resolve)
        send(count, request)
      })
      if (answer !== 'failed') return answer.source
      throw Object.assign(new Error(request.key), { name: UNAVAILABLE })
    },
    answer: async (id, answer) => {
      waiting.get(id)?.(answer)
      waiting.delete(id)
    }
  }
}
