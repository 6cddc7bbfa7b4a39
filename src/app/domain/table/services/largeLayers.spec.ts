import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services'
import { STATE_TABLE } from '/geo/gpkg/logLayout'
import { HEIGHT, newSurvey, SPECIES } from '/tests/survey'

import { readFirstRows, readLastRows } from './rowOrder'
import { readStatistics } from './statistics'
import { readWholeOrder } from './wholeOrder'

const ROWS = 80_000

/** Enough rows for several batches, with ties, nulls, and heights that drift with the id. */
const plant = async (idStep: number): Promise<LayerRef> => {
  const layer = await newSurvey()
  await (
    await layerDatabase(layer)
  ).batch([
    {
      sql: `WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c LIMIT ${ROWS})
        INSERT INTO features (fid, ${SPECIES}, ${HEIGHT})
        SELECT n * ${idStep}, iif(n % 11, iif(n % 2, 'oak ', 'Ash ') || (n * n % 9973), NULL), nullif(n * 7919 % 500, 7) + n / 200 FROM c`
    },
    {
      sql: `UPDATE ${STATE_TABLE} SET summary = json_set(summary, '$.featureCount', ${ROWS})`
    }
  ])
  return layer
}

const valuesOf = async (layer: LayerRef, sql: string): Promise<unknown[][]> =>
  (await (await layerDatabase(layer)).query(sql)).map(Object.values)

/** As in the browser under steady writes: a scan of many ids never finishes. */
const interruptLongScans = async (
  layer: LayerRef,
  widest: number
): Promise<void> => {
  const db = await layerDatabase(layer)
  const { scan } = db
  db.scan = (sql, params = [], options) => {
    while (options?.retryWith && Number(params[1]) - Number(params[0]) > widest)
      params = options.retryWith()
    return scan(sql, params, options)
  }
}

describe.each([
  ['every row', 1, undefined, Infinity],
  ['ids far apart', 1_000_003, undefined, Infinity],
  ['a filter that must give way to writes', 1, 'fid % 9 > 0', 7000]
])('a large layer, with %s,', (_, idStep, whereSql, widest) => {
  const from = `FROM features WHERE ${whereSql ?? 1}`
  let layer: LayerRef
  beforeAll(async () => {
    layer = await plant(idStep)
    await interruptLongScans(layer, widest)
  })

  it.each([
    [null, ''],
    [{ fieldId: HEIGHT, descending: true }, `${HEIGHT} DESC NULLS LAST,`],
    [{ fieldId: SPECIES, descending: false }, `lower(${SPECIES}) NULLS LAST,`]
  ])('has the order of one plain sort by %j', async (sort, orderSql) => {
    const ids = (
      await valuesOf(layer, `SELECT fid ${from} ORDER BY ${orderSql} fid`)
    ).flat() as number[]
    const rows = { layer, whereSql }
    const [first, last] = [
      await readFirstRows(rows, sort),
      await readLastRows(rows, sort)
    ]
    expect([first.total, last.total]).toEqual([null, ids.length])
    expect(first.idsAt(0, 500)).toEqual(ids.slice(0, 500))
    expect(last.idsAt(ids.length - 500, 550)).toEqual(ids.slice(-500))
    expect([
      first.idsAt(500, 50),
      last.idsAt(700, 50),
      last.placeOf(ids[0]!)
    ]).toEqual([undefined, undefined, undefined])

    const whole = await readWholeOrder(rows, sort)
    for (const place of [
      0,
      31,
      24_999,
      25_000,
      41_234,
      66_666,
      ids.length - 1
    ]) {
      const stretch = await whole.readStretch(place, 500)
      expect(stretch.idsAt(place, 500)).toEqual(ids.slice(place, place + 500))
      expect(await whole.findPlace(ids[place]!)).toBe(place)
    }
    expect(await whole.findPlace(-1)).toBeUndefined()
  })

  it('has the categories of one plain grouping', async () => {
    const { count, nulls, unique, min, max, bars } = await readStatistics(
      { layer, whereSql },
      { id: SPECIES, name: 'Species', type: 'string' }
    )
    expect([[count, nulls, unique, min, max]]).toEqual(
      await valuesOf(
        layer,
        `SELECT count(f1), sum(f1 IS NULL), count(DISTINCT f1), min(f1 COLLATE NOCASE), max(f1 COLLATE NOCASE) ${from}`
      )
    )
    expect(
      bars.slice(0, -1).map(bar => ['value' in bar && bar.value, bar.count])
    ).toEqual(
      await valuesOf(
        layer,
        `SELECT f1, count(*) ${from} AND f1 NOTNULL GROUP BY f1 ORDER BY 2 DESC, 1 LIMIT 20`
      )
    )
  })
})
