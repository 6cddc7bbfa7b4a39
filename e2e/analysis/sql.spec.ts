import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import type { Page } from '@playwright/test'

import { LoopbackServer } from '../offline/servers'
import { allow } from '../offline/support'
import {
  addData,
  button,
  choose,
  createProject,
  expect,
  geojsonFile,
  openMenu,
  openProject,
  review,
  tap,
  test
} from '../support'

const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true })
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).tap()
const run = async (page: Page, sql: string) => {
  await field(page, 'Query').fill(sql)
  await tap(page, 'Run')
}
const expectText = (page: Page, shown: string | RegExp) =>
  expect(page.getByText(shown, { exact: true }).last()).toBeVisible()

const POINTS = Array.from({ length: 120 }, (_, value) => ({
  geometry: {
    type: 'Point',
    coordinates: [10 + value / 100, 50 + (value % 7) / 10]
  },
  properties: { value, species: value % 2 ? 'Quercus robur' : null }
}))

test(
  'local SQL counts the matching rows, and Add as layer makes a layer of them',
  { tag: '@long' },
  async ({ device }) => {
    let { page } = device
    await createProject(page)
    await addData(page, geojsonFile('pts', POINTS))
    await openMenu(page, 'SQL')
    await expect(button(page, 'value · integer')).toBeVisible()
    await review(page, 'sql-tables')

    await run(page, 'SELECT count(*) AS n FROM pts')
    await expect(button(page, 'n: 120')).toBeVisible()
    await expect(button(page, 'Add as layer')).toBeHidden()

    await run(
      page,
      'WITH RECURSIVE n(i) AS (VALUES (1) UNION ALL SELECT i FROM n) SELECT max(i) FROM n'
    )
    await expectText(page, 'Running the query…')
    await tap(page, 'Cancel')
    await run(page, 'SELECT * FROM pts WHERE valeu > 50')
    await expect(page.getByRole('alert')).toHaveText(/no such column: valeu/)
    await review(page, 'sql-error')

    await run(page, 'SELECT * FROM pts WHERE value > 50')
    await expectText(page, '69 rows')
    await review(page, 'sql-result')
    await tap(page, 'Next page')
    await expect(button(page, 'value: 119')).toBeVisible()

    await tap(page, 'Save query')
    await field(page, 'Name').fill('High values')
    await tap(page, 'Save')
    await tap(page, 'Add as layer')
    await tap(page, 'Add')
    await expect(
      page.getByRole('region', { name: 'Query result' })
    ).toContainText('69 features')
    await review(page, 'sql-added')

    page = await device.restart()
    await openProject(page)
    await openMenu(page, 'SQL')
    await openTab(page, 'Saved')
    await tap(page, /^High values/)
    await expect(field(page, 'Query')).toHaveValue(
      'SELECT * FROM pts WHERE value > 50'
    )
    await review(page, 'sql-saved')
    await run(
      page,
      'SELECT round(ST_Area(ST_Buffer(geom, 100))) AS area FROM "Query result" LIMIT 1'
    )
    await expect(button(page, 'area: 31214')).toBeVisible()
  }
)

test(
  'a remote engine is asked read-only, can be cancelled, and shows its refusal and its rows',
  { tag: '@long' },
  async ({ device }) => {
    const { page } = device
    const asked: object[] = []
    let hangUp: Promise<unknown> | undefined
    const server = await new LoopbackServer(async (request, response) => {
      response.setHeader('access-control-allow-origin', '*')
      response.setHeader(
        'access-control-allow-headers',
        'authorization, content-type'
      )
      if (request.method === 'OPTIONS') return void response.end()
      const body = JSON.parse(await text(request))
      asked.push({ ...body, authorization: request.headers.authorization })
      if (body.sql === 'slow') return void (hangUp = once(response, 'close'))
      response.statusCode = body.sql === 'wrong' ? 400 : 200
      response.end(
        JSON.stringify(
          body.sql === 'wrong'
            ? { error: 'syntax error at or near "wrong"' }
            : {
                columns: ['name', 'shape'],
                rows: [['Mill', 'SRID=27700;POINT(530000 180000)']]
              }
        )
      )
    }).start()
    allow(device, server.url)

    try {
      await createProject(page)
      await openMenu(page, 'SQL')
      await field(page, 'Query').fill('slow')
      await choose(page, 'Engine', 'Remote distributed engine')
      await expect(button(page, 'Run')).toBeDisabled()
      await review(page, 'sql-no-connection')
      await tap(page, 'Add Connection')
      await field(page, 'Name').fill('Lake')
      await field(page, 'URL').fill(`${server.url}/sql`)
      await field(page, 'User').fill('ana')
      await page.getByLabel('Password', { exact: true }).fill('secret')
      await tap(page, 'Save')

      await tap(page, 'Run')
      await expect
        .poll(() => asked)
        .toEqual([
          {
            sql: 'slow',
            readOnly: true,
            authorization: `Basic ${btoa('ana:secret')}`
          }
        ])
      await tap(page, 'Cancel')
      await hangUp

      await run(page, 'wrong')
      await expect(page.getByRole('alert')).toHaveText(
        'syntax error at or near "wrong"'
      )
      await run(page, 'SELECT * FROM sites')
      await expect(button(page, 'name: Mill')).toBeVisible()
      await review(page, 'sql-remote')
      await tap(page, 'Add as layer')
      await tap(page, 'Add')
      await expect(
        page.getByRole('region', { name: 'Query result' })
      ).toContainText('British National Grid')
    } finally {
      await server.stop()
    }
  }
)
