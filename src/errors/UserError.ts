import type { ParseKeys } from 'i18next'

/** Text for people: a key of the locale files, and the values to put in it. */
export interface Message {
  key: ParseKeys
  values?: Record<string, string | number>
}

/** A failure that the user can understand and act on. It survives the trip from the engine. */
export class UserError extends Error implements Message {
  constructor(
    readonly key: Message['key'],
    readonly values: Message['values'] = {}
  ) {
    super(`${key} ${JSON.stringify(values)}`)
    this.name = 'UserError'
  }
}

/** Many texts name the file or layer at fault, which the code that throws them does not know. */
export const withSource = (
  { key, values }: Message,
  source: string
): UserError => new UserError(key, { source, ...values })

/** The user stopped the work, so there is nothing to report. */
export class Cancelled extends Error {
  override name = 'Cancelled'
}
