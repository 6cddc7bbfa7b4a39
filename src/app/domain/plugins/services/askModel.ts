import { z } from 'zod'

import type { ModelCall } from '/app/domain/plugins/models/Outcome'
import type { RunControls } from '/app/domain/plugins/models/Proposal'
import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'

import { readModelEndpoint, readModelKey } from './modelEndpoint'
import { type Answer, sendApproved } from './sendApproved'

const TIMEOUT_MS = 120_000
const LONGEST_REASON = 300

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish()
      })
    })
  )
})
const failureSchema = z.object({ error: z.object({ message: z.string() }) })

const serverFault = ({ status, text }: Answer): UserError => {
  // What a server says of a wrong key may quote it.
  if (status === 401 || status === 403)
    return new UserError('plugins.model.keyRefused', { status })
  const said = failureSchema.safeParse(parseJson(text)).data?.error.message
  return new UserError('plugins.model.status', {
    status,
    reason: said?.slice(0, LONGEST_REASON) ?? ''
  })
}

export const contentOf = (answer: Answer): string => {
  if (answer.status < 200 || answer.status > 299) throw serverFault(answer)
  const choice = completionSchema.safeParse(parseJson(answer.text)).data
    ?.choices[0]
  if (!choice) throw new UserError('plugins.model.notChat')

  const { content, refusal } = choice.message
  if (refusal || choice.finish_reason === 'content_filter')
    throw new UserError('plugins.model.refused', {
      reason: refusal?.slice(0, LONGEST_REASON) ?? ''
    })
  if (choice.finish_reason === 'length')
    throw new UserError('plugins.model.cutOff')
  if (!content?.trim()) throw new UserError('plugins.model.malformed')
  return content
}

/** Models wrap JSON in code fences and remarks, and some think aloud first. */
const objectIn = (content: string): Record<string, unknown> => {
  const reply = content.split('</think>').at(-1) ?? ''
  const object = parseJson(
    reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1)
  )
  if (!object) throw new UserError('plugins.model.malformed')
  return object
}

/** The plugin gives the messages and gets the reply. The address and the key stay here. */
export const askModel = async (
  { messages, json }: ModelCall,
  controls: RunControls
): Promise<unknown> => {
  const endpoint = await readModelEndpoint()
  if (!endpoint) throw new UserError('plugins.model.missing')
  const { url, model } = endpoint
  const content = contentOf(
    await sendApproved(url, { model, messages }, controls, {
      secret: await readModelKey(url),
      timeoutMs: TIMEOUT_MS
    })
  )
  return json ? objectIn(content) : content
}
