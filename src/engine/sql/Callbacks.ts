import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { type Cell, readCell } from '/engine/exporting/LayerRows'

/** What SQLite calls back during one query. The package's own wrappers cost more than most of the work. */
export class Callbacks {
  /** An exception cannot pass through SQLite, so it waits here. */
  failure: unknown = null
  private readonly cleanups: (() => void)[] = []

  constructor(readonly sqlite: Sqlite3Static) {}

  /** Gives a C function pointer. */
  install(signature: string, callback: (...args: number[]) => unknown): number {
    const { wasm } = this.sqlite
    const pointer = wasm.installFunction(signature, callback)
    this.onEnd(() => wasm.uninstallFunction(pointer))
    return pointer
  }

  readArguments(count: number, pointers: number): Cell[] {
    const { sqlite } = this
    const heap = sqlite.wasm.heap32u()
    const cells: Cell[] = []
    for (let at = 0; at < count; at++)
      cells.push(readCell(sqlite, heap[(pointers >>> 2) + at]!))
    return cells
  }

  onEnd(cleanup: () => void): void {
    this.cleanups.push(cleanup)
  }

  /** Only once the connection is closed. */
  end(): void {
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup()
  }
}
