import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

/** Only this user can write here, so no request can make the server give out a file. */
const offerPath = (token: string): string =>
  path.join(os.homedir(), '.cache', 'gismap', `offer-${token}.json`)

/** Names files to a running `gismap` under a new token, for as long as `tell` takes. */
export const withOffer = async <Result>(
  files: string[],
  tell: (token: string) => Promise<Result>
): Promise<Result> => {
  const token = randomUUID()
  const offer = offerPath(token)
  const list = JSON.stringify(files.map(file => path.resolve(file)))
  fs.mkdirSync(path.dirname(offer), { recursive: true })
  fs.writeFileSync(offer, list, { mode: 0o600 })
  return tell(token).finally(() => fs.rmSync(offer))
}

export const readOffer = (token: string): string[] | undefined => {
  try {
    return JSON.parse(fs.readFileSync(offerPath(token), 'utf8')) as string[]
  } catch {
    return undefined
  }
}
