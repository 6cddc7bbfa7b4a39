import { z } from 'zod'

/** Null unless the text is a JSON object. */
export const parseJson = (text: string): Record<string, unknown> | null => {
  try {
    return z.looseObject({}).parse(JSON.parse(text))
  } catch {
    return null
  }
}
