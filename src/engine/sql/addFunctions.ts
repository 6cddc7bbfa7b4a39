import type { Database } from '@sqlite.org/sqlite-wasm'

import type { Cell } from '/engine/exporting/LayerRows'
import { rawSqlite } from '/engine/formats/rawSqlite'
import {
  SQL_FUNCTIONS,
  type SqlFunctionName
} from '/engine/jobs/types/sqlFunctions'
import type { Callbacks } from '/engine/sql/Callbacks'
import { asGeom, sridOf } from '/engine/sql/geometryValues'

import { accessors } from './functions/accessors'
import { aggregates } from './functions/aggregates'
import { constructors } from './functions/constructors'
import { measures } from './functions/measures'
import { predicates, preparedShapes } from './functions/predicates'
import { processing } from './functions/processing'
import type {
  Aggregate,
  Answer,
  Argument,
  Scalar,
  Space
} from './functions/types'

const isPresent = (cell: Cell): cell is Argument => cell !== null

const argumentCounts = (name: SqlFunctionName): number[] =>
  SQL_FUNCTIONS[name]
    .split(', ')
    .flatMap((_, at, all) =>
      (all[at + 1]?.startsWith('[') ?? true) ? [at + 1] : []
    )

export const addFunctions = (
  db: Database,
  space: Space,
  callbacks: Callbacks
): void => {
  const { sqlite } = callbacks
  const { capi } = sqlite
  const raw = rawSqlite(sqlite)
  const shapes = preparedShapes(space)
  callbacks.onEnd(() => shapes.clear())

  const grouping = aggregates(space)
  const scalars: Record<
    Exclude<SqlFunctionName, keyof typeof grouping>,
    Scalar
  > = {
    ...constructors,
    ...accessors,
    ...predicates(space, shapes),
    ...measures(space),
    ...processing(space)
  }
  const combine = (aggregate: Aggregate, values: Argument[]): Answer => {
    const geoms = values.map(asGeom)
    if (!geoms[0]) return null
    const srid = sridOf(geoms[0])
    return aggregate(geoms.map(geom => space.systems.transform(geom, srid)))
  }

  const answer = (context: number, work: () => Answer): void => {
    try {
      const value = work()
      if (typeof value === 'boolean') raw.sqlite3_result_int(context, +value)
      else if (typeof value === 'number')
        raw.sqlite3_result_double(context, value)
      else if (typeof value === 'bigint')
        raw.sqlite3_result_int64(context, value)
      else if (value !== null) capi.sqlite3_result_js(context, value)
    } catch (error) {
      callbacks.failure ??= error
      capi.sqlite3_result_error(context, String(error), -1)
    }
  }

  // One C function serves them all: each is known by the number that it is registered with.
  const bodies: ((cells: Cell[]) => Answer)[] = []
  const call = callbacks.install('v(pip)', (context, count, pointers) =>
    answer(context, () =>
      bodies[raw.sqlite3_user_data(context)]!(
        callbacks.readArguments(count, pointers)
      )
    )
  )
  const groups = new Map<number, Cell[]>()
  const step = callbacks.install('v(pip)', (context, count, pointers) =>
    answer(context, () => {
      const key = capi.sqlite3_aggregate_context(context, 1)
      const [cell = null] = callbacks.readArguments(count, pointers)
      const group = groups.get(key) ?? []
      groups.set(key, group)
      if (cell !== null) group.push(asGeom(cell).slice())
      return null
    })
  )
  const finish = callbacks.install('v(p)', context => {
    const key = capi.sqlite3_aggregate_context(context, 0)
    const group = groups.get(key) ?? []
    groups.delete(key)
    // SQLite also calls this to clear up after a failure.
    if (!callbacks.failure)
      answer(context, () => bodies[raw.sqlite3_user_data(context)]!(group))
  })

  const flags = capi.SQLITE_UTF8 | capi.SQLITE_DETERMINISTIC
  for (const name of Object.keys(SQL_FUNCTIONS) as SqlFunctionName[]) {
    const aggregate = (grouping as Partial<Record<string, Aggregate>>)[name]
    const scalar = scalars[name as keyof typeof scalars]
    const id = bodies.length
    bodies.push(cells => {
      if (cells.every(isPresent))
        return aggregate ? combine(aggregate, cells) : scalar(...cells)
      // As in PostGIS, it alone goes on without a NULL argument.
      const other = name === 'ST_Collect' && cells.find(isPresent)
      return other ? asGeom(other).slice() : null
    })
    for (const count of argumentCounts(name)) {
      // With two arguments, an aggregate is a plain function of them.
      const [whole, first, last] =
        aggregate && count === 1 ? [0, step, finish] : [call, 0, 0]
      db.checkRc(
        capi.sqlite3_create_function_v2(
          db,
          name,
          count,
          flags as 1,
          id,
          whole,
          first,
          last,
          0
        )
      )
    }
  }
}
