import { strFromU8 } from 'fflate'

/** Whether the byte, this far from the end, starts a character that would run past it. */
const startsCutCharacter = (byte: number, fromEnd: number): boolean =>
  byte >= [0xc0, 0xe0, 0xf0][fromEnd - 1]!

/**
 * For text from a server or a user, or its first part. Without `TextDecoder`, as on Hermes,
 * fflate keeps a byte order mark and throws on a character that is cut off.
 */
export const utf8Text = (bytes: Uint8Array): string => {
  const cut =
    [1, 2, 3].find(back => startsCutCharacter(bytes.at(-back) ?? 0, back)) ?? 0
  return strFromU8(bytes.subarray(0, bytes.length - cut)).replace(/^\uFEFF/, '')
}
