import type { JsonCursor } from '/engine/formats/geojson/JsonCursor'

const MAX_TOKEN_BYTES = 256
const MAX_WORDS = 4096

export interface Word {
  text: string
  /** With its quotes; null when too long to compare in place. */
  token: Uint8Array | null
  /** The words that have followed it, the latest first. */
  next: Word | null
  otherNext: Word | null
  /** For the caller to use. */
  field: number
}

const newWord = (text: string, token: Uint8Array | null): Word => ({
  text,
  token,
  next: null,
  otherNext: null,
  field: -1
})

/** Reads strings that recur in the same order, as keys do, by guessing each from the one before. */
export class Vocabulary {
  private readonly words = new Map<string, Word>()
  private last = newWord('', null)

  read(cursor: JsonCursor): Word {
    cursor.peek()
    const { last } = this
    const { next, otherNext } = last
    if (next?.token && cursor.takes(next.token)) return (this.last = next)

    const word =
      otherNext?.token && cursor.takes(otherNext.token)
        ? otherNext
        : this.lookUp(cursor)
    last.otherNext = next
    last.next = word
    return (this.last = word)
  }

  key(cursor: JsonCursor): Word {
    const word = this.read(cursor)
    cursor.colon()
    return word
  }

  private lookUp(cursor: JsonCursor): Word {
    const text = cursor.string()
    const known = this.words.get(text)
    if (known) return known

    const { bytes, stringStart, stringEnd } = cursor
    const fits = stringEnd - stringStart < MAX_TOKEN_BYTES
    const token = fits ? bytes.slice(stringStart - 1, stringEnd + 1) : null
    // As a property's name it is interned, which makes comparing it with a literal quick.
    const word = newWord(Object.keys({ [text]: 0 })[0]!, token)
    if (this.words.size < MAX_WORDS) this.words.set(text, word)
    return word
  }
}
