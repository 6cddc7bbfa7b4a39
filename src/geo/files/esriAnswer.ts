import { z } from 'zod'

import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'

/** 498 and 499 are an invalid and a missing token. */
const REFUSALS = [401, 403, 498, 499]

const faultSchema = z.object({
  code: z.number(),
  message: z.string().catch('')
})

/** A feature server's answer, or null if it is not a JSON object. The server reports its errors with status 200. */
export const readEsriAnswer = (
  text: string
): Record<string, unknown> | null => {
  const answer = parseJson(text)
  const fault = faultSchema.safeParse(answer?.error).data
  if (!fault) return answer
  throw REFUSALS.includes(fault.code)
    ? new UserError('offline.reason.refused', { status: fault.code })
    : new UserError('offline.reason.serviceException', {
        text: fault.message.slice(0, 200) || fault.code
      })
}
