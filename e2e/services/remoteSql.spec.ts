import { allow, fill } from '../offline/support'
import {
  button,
  choose,
  createProject,
  expect,
  openMenu,
  review,
  tap,
  test
} from '../support'
import { type Postgis, startPostgis } from '../support/postgis'
import { type PythonEngine, startPythonEngine } from '../support/pythonEngine'
import { addConnection } from './support'
import { startTrino } from './trino'

test.describe.configure({ mode: 'default' })

test.describe('the SQL route', { tag: '@services' }, () => {
  let postgis: Postgis
  let trino: Awaited<ReturnType<typeof startTrino>>
  let engine: PythonEngine

  const call = async (
    name: string,
    sql: string,
    readOnly = true,
    signal?: AbortSignal
  ) => {
    const response = await fetch(`${engine.url}/sql/${name}`, {
      method: 'POST',
      signal,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Basic ${Buffer.from(`${engine.user}:${engine.password}`).toString('base64')}`
      },
      body: JSON.stringify({ sql, readOnly })
    })
    return response.json()
  }
  const stored = () =>
    postgis.execute(`SELECT (SELECT string_agg(name, ',' ORDER BY id) FROM wells), last_value FROM wells_id_seq;
      SELECT count(*) FROM pg_tables WHERE schemaname = 'public'`)
  const sleepers = () =>
    postgis.execute(
      "SELECT count(*) FROM pg_stat_activity WHERE wait_event = 'PgSleep'"
    )

  test.beforeAll(async () => {
    postgis = await startPostgis()
    postgis.execute(`
      CREATE TABLE wells (id serial, name text, geom geometry(Point, 25832));
      INSERT INTO wells (name, geom) VALUES ('Höhe', 'SRID=25832;POINT(500000 5540000)'), ('Tal', 'SRID=25832;POINT(501000 5541000)');
      CREATE VIEW wells_wkb AS SELECT name, ST_AsBinary(ST_Transform(geom, 4326)) AS wkb FROM wells;
      CREATE FUNCTION wipe() RETURNS int LANGUAGE plpgsql AS 'BEGIN DELETE FROM wells; RETURN 1; END';
      CREATE FUNCTION reset_and_wipe() RETURNS int LANGUAGE plpgsql AS 'BEGIN RESET transaction_read_only; RETURN wipe(); END';`)
    trino = await startTrino(postgis.port)
    engine = await startPythonEngine({
      env: {
        GISMAP_POSTGIS: postgis.url,
        GISMAP_TRINO: `${trino.url}/gis/public`
      }
    })
    await expect
      .poll(
        async () =>
          (
            await call(
              'trino',
              'SELECT node_id FROM system.runtime.nodes ORDER BY 1'
            )
          ).rows,
        { timeout: 90_000 }
      )
      .toEqual([['coordinator'], ['worker']])
  })
  test.afterAll(async () => {
    await engine?.stop()
    await trino?.stop()
    postgis?.stop()
  })

  test('gives PostGIS values exactly, and says when it leaves rows out', async () => {
    const { columns, rows } = await call(
      'postgis',
      `-- A comment
      SELECT name, geom, 9007199254740993 AS big, 1.50 AS price, date '2026-03-01' AS day, NULL AS nothing,
        timestamptz '2026-07-01 14:30+02' AS seen, 'POINT Z(1 2 0.1)'::geography AS high FROM wells WHERE name LIKE 'H%';`
    )
    expect(columns.slice(0, 2)).toEqual([
      { name: 'name', type: 'text' },
      { name: 'geom', type: 'geometry' }
    ])
    expect(rows).toEqual([
      [
        'Höhe',
        'SRID=25832;POINT (500000 5540000)',
        '9007199254740993',
        1.5,
        '2026-03-01',
        null,
        '2026-07-01T12:30:00+00:00',
        'SRID=4326;POINT Z (1 2 0.1)'
      ]
    ])
    expect(
      await call('postgis', 'SELECT name FROM wells WHERE false')
    ).toMatchObject({ columns: [{ name: 'name' }], rows: [] })
    expect(await call('postgis', 'SELECT depth FROM wells')).toEqual({
      error: 'column "depth" does not exist'
    })

    const endless = await call(
      'postgis',
      'SELECT generate_series(1, 1e12::bigint)'
    )
    expect([endless.rows.length, endless.truncated]).toEqual([100_000, true])
  })

  test('keeps PostGIS read-only against statements that try to switch that off, even as its superuser', async () => {
    const before = stored()
    for (const sql of [
      'DELETE FROM wells',
      'SET TRANSACTION READ WRITE; DELETE FROM wells',
      'SELECT 1; COMMIT; SET default_transaction_read_only = off; DELETE FROM wells',
      'EXPLAIN SELECT 1; COMMIT; BEGIN READ WRITE; DELETE FROM wells; COMMIT',
      'DO $$ BEGIN RESET transaction_read_only; DELETE FROM wells; END $$',
      '/* /* */ SELECT */ DELETE FROM wells',
      'WITH gone AS (DELETE FROM wells RETURNING *) SELECT * FROM gone',
      'EXPLAIN ANALYZE DELETE FROM wells',
      'SELECT * INTO copied FROM wells',
      'EXPLAIN ANALYZE CREATE TABLE copied AS SELECT * FROM wells',
      'SELECT wipe()',
      'SELECT reset_and_wipe()',
      "SELECT set_config('transaction_read_only', 'off', true), wipe()",
      "SELECT set_config('transaction_read_only', NULL, true), setval('wells_id_seq', 99)"
    ]) {
      expect.soft(await call('postgis', sql), sql).toHaveProperty('error')
    }
    expect(stored()).toBe(before)

    expect(
      (await call('postgis', 'CREATE TABLE notes AS SELECT 1 AS n', false)).rows
    ).toEqual([['SELECT 1']])
    expect(
      (await call('postgis', 'UPDATE notes SET n = 7 RETURNING n', false)).rows
    ).toEqual([[7]])
    expect(postgis.execute('SELECT n FROM notes')).toBe('7')
  })

  test('runs spatial SQL on the Trino worker, and writes only when allowed', async () => {
    expect(
      await call(
        'trino',
        'SELECT name, ST_GeomFromBinary(wkb) AS geom FROM wells_wkb WHERE ST_X(ST_GeomFromBinary(wkb)) < 9.01;'
      )
    ).toMatchObject({
      columns: [{ name: 'name' }, { name: 'geom', type: 'geometry' }],
      rows: [
        [
          'Höhe',
          expect.stringMatching(/^POINT \((9|9\.0000|8\.9999)\d* 50\.01231/)
        ]
      ]
    })
    expect((await call('trino', 'SELECT depth FROM wells')).error).toContain(
      "'depth' cannot be resolved"
    )

    const before = stored()
    for (const sql of [
      'DELETE FROM wells',
      'COMMIT',
      'START TRANSACTION READ WRITE',
      'SELECT 1; DELETE FROM wells',
      'EXPLAIN ANALYZE DELETE FROM wells',
      'EXPLAIN ANALYZE CREATE TABLE memory.default.copied AS SELECT 1 AS n',
      "SELECT * FROM TABLE(gis.system.query(query => 'SELECT wipe()'))"
    ]) {
      expect.soft(await call('trino', sql), sql).toHaveProperty('error')
    }
    expect(stored()).toBe(before)

    await call(
      'trino',
      'CREATE TABLE memory.default.notes AS SELECT 7 AS n',
      false
    )
    expect(
      (await call('trino', 'SHOW TABLES FROM memory.default')).rows
    ).toEqual([['notes']])
  })

  test('stops a query on either server when its request is cancelled', async () => {
    const request = new AbortController()
    const calls = Promise.allSettled([
      call('postgis', 'SELECT pg_sleep(600)', true, request.signal),
      call(
        'trino',
        'SELECT max(comment) AS endless FROM tpch.sf1000.lineitem',
        true,
        request.signal
      )
    ])
    const states = async () => [
      sleepers(),
      ...(await trino.statesOf('endless'))
    ]
    await expect.poll(states).toEqual(['1', 'RUNNING'])

    request.abort()
    await calls
    await expect.poll(states).toEqual(['0', 'USER_CANCELED'])
  })

  test('serves the SQL screen through saved connections', async ({
    device
  }) => {
    allow(device, engine.url)
    const { page } = device
    const run = async (sql: string) => {
      await fill(page, 'Query', sql)
      await tap(page, 'Run')
    }
    await createProject(page)
    await openMenu(page, 'Settings')
    await addConnection(page, engine)
    await addConnection(page, {
      ...engine,
      kind: 'Remote database',
      url: `${engine.url}/sql/postgis`
    })
    await addConnection(page, {
      ...engine,
      kind: 'Remote distributed engine',
      url: `${engine.url}/sql/trino`
    })
    await tap(page, 'Test')
    await expect(page.getByText('The connection works.')).toBeVisible()
    await review(page, 'settings')
    await tap(page, 'Back')
    await openMenu(page, 'SQL')

    await choose(page, 'Engine', 'Remote distributed engine')
    await run('SELECT name, ST_GeomFromBinary(wkb) AS geom FROM wells_wkb')
    await expect(page.getByText('2 rows')).toBeVisible()
    await expect(button(page, 'Add as layer')).toBeVisible()

    const listTables = async () => {
      await page.getByRole('tab', { name: 'Tables' }).tap()
      await tap(page, 'List the server’s tables')
      await expect(button(page, /^table_name: /).first()).toBeVisible()
    }
    await listTables()
    await choose(page, 'Engine', 'Remote database')
    await listTables()
    await run('DELETE FROM wells')
    await expect(page.getByRole('alert')).toContainText(
      'This connection is read-only'
    )
    await run('SELECT pg_sleep(600)')
    await expect.poll(sleepers).toBe('1')
    await tap(page, 'Cancel')
    await expect.poll(sleepers).toBe('0')
    await run('SELECT * FROM wells WHERE id = 1')
    await tap(page, 'Add as layer')
    await tap(page, 'Add')
    await expect(page.getByText('9, 50.01232, 9, 50.01232')).toBeVisible()
  })
})
