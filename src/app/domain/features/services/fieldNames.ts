import { v4 as uuid } from 'uuid'

import { UserError } from '/errors/UserError'

/** Random, so that two devices never give two fields one id. */
export const newFieldId = (): string => `f${uuid().slice(-12)}`

/** Any text will do, since columns are named by id. Names must differ by more than case. */
export const checkFieldName = (
  typed: string,
  others: { name: string }[]
): string => {
  const name = typed.trim()
  if (!name) throw new UserError('storage.fieldNameEmpty')
  if (
    others.some(other => other.name.trim().toLowerCase() === name.toLowerCase())
  ) {
    throw new UserError('storage.fieldNameTaken', { name })
  }
  return name
}
