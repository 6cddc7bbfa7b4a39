/**
 * Features may each leave out some properties. This finds one order of the fields that agrees with
 * them all, and like GDAL takes the alphabet's where they leave it open.
 */
export class FieldOrder {
  private readonly names: string[] = []
  private readonly followers: Set<number>[] = []
  private readonly lastFollower: number[] = []

  add(field: number, name: string): void {
    this.names[field] = name
    this.followers[field] = new Set()
    this.lastFollower[field] = -1
  }

  note(field: number, follower: number): void {
    if (this.lastFollower[field] === follower || field === follower) return
    this.lastFollower[field] = follower
    this.followers[field]!.add(follower)
  }

  sorted(): number[] {
    const { names, followers } = this
    const waiting = new Map<number, number>()
    names.forEach((_, field) => waiting.set(field, 0))
    const count = (field: number, change: number): void => {
      for (const follower of followers[field]!) {
        const leaders = waiting.get(follower)
        if (leaders !== undefined) waiting.set(follower, leaders + change)
      }
    }
    names.forEach((_, field) => count(field, 1))

    const order: number[] = []
    while (waiting.size > 0) {
      const left = [...waiting.keys()]
      const free = left.filter(field => waiting.get(field) === 0)
      // Where features contradict each other, the first one seen goes first.
      const next = free.reduce(
        (a, b) => (names[b]! < names[a]! ? b : a),
        free[0] ?? left[0]!
      )
      waiting.delete(next)
      count(next, -1)
      order.push(next)
    }
    return order
  }
}
