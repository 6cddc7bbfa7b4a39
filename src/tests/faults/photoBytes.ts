import { strToU8 } from 'fflate'

/** Several pages long, so that a write can stop halfway. */
export const photoBytes = (name: string): Uint8Array =>
  strToU8(`${name};`.repeat(8000))
