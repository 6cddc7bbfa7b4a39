import type { Position } from '/geo/types'

export type Tag = [code: number, value: string]

/** A DXF record: its type, and its tags in file order. */
export class Entity {
  /** The vertices of a POLYLINE, the attributes of an INSERT, or the entities of a BLOCK. */
  readonly members: Entity[] = []

  constructor(
    readonly type: string,
    readonly tags: Tag[] = []
  ) {}

  text(code: number): string | undefined {
    return this.tags.find(tag => tag[0] === code)?.[1]
  }

  number(code: number, fallback = 0): number {
    return Number(this.text(code) ?? fallback)
  }

  numbers(code: number): number[] {
    return this.tags.flatMap(tag => (tag[0] === code ? [Number(tag[1])] : []))
  }

  /** The codes of a point's y and z are 10 and 20 above that of its x. */
  point(code = 10): Position {
    return [this.number(code), this.number(code + 10), this.number(code + 20)]
  }

  points(code = 10): Position[] {
    return this.split(code).map(part => part.point(code))
  }

  /** The runs of tags that each begin with `code`. */
  split(code: number): Entity[] {
    const parts: Entity[] = []
    for (const tag of this.tags) {
      if (tag[0] === code) parts.push(new Entity(this.type))
      parts.at(-1)?.tags.push(tag)
    }
    return parts
  }

  /** The tags before the first that has one of these codes. */
  until(...codes: number[]): Entity {
    const end = this.tags.findIndex(tag => codes.includes(tag[0]))
    return end < 0 ? this : new Entity(this.type, this.tags.slice(0, end))
  }
}
