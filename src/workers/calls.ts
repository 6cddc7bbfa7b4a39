import {
  ChildHandshake,
  type Messenger,
  type MethodsType,
  ParentHandshake
} from 'post-me'

import { type Message, UserError } from '/errors/UserError'

/** An error as plain JSON, since post-me keeps only the name and message of a real one. */
interface SentError extends Partial<Message> {
  name: string
  message: string
}

const toSentError = (error: unknown): SentError => {
  const { name = 'Error', message = String(error) } = Object(error) as Error
  return error instanceof UserError
    ? { name, message, key: error.key, values: error.values }
    : { name, message }
}

const fromSentError = ({ name, message, key, values }: SentError): Error =>
  key ? new UserError(key, values) : Object.assign(new Error(message), { name })

/** The worker's end. It speaks first, so that the app waits without polling. */
export const serve = (messenger: Messenger, methods: MethodsType): void => {
  const served: MethodsType = {}
  for (const [name, method] of Object.entries(methods))
    served[name] = async (...args: unknown[]): Promise<unknown> => {
      try {
        return await method(...args)
      } catch (error) {
        throw toSentError(error)
      }
    }
  void ParentHandshake(messenger, served, 600)
}

export type Call<Methods extends MethodsType> = <Name extends keyof Methods>(
  name: Name,
  ...args: Parameters<Methods[Name]>
) => Promise<Awaited<ReturnType<Methods[Name]>>>

export interface Caller<Methods extends MethodsType> {
  call: Call<Methods>
  /** Rejects every waiting and later call, once the worker is gone. */
  fail: (error: Error) => void
}

/** The app's end. Functions among the arguments are called back. */
export const createCaller = <Methods extends MethodsType>(
  messenger: Messenger
): Caller<Methods> => {
  const connection = ChildHandshake(messenger)
  const waiting = new Set<(error: Error) => void>()
  let failure: Error | undefined

  return {
    call: (name, ...args) =>
      new Promise((resolve, reject) => {
        if (failure) return reject(failure)
        waiting.add(reject)
        void connection
          .then(link => link.remoteHandle().call(name as string, ...args))
          .then(resolve, (error: SentError) => reject(fromSentError(error)))
          .finally(() => waiting.delete(reject))
      }),
    fail: error => {
      failure ??= error
      for (const reject of waiting) reject(failure)
      waiting.clear()
    }
  }
}
