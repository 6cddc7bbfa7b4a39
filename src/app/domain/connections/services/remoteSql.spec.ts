import { once } from 'node:events'
import type { ServerResponse } from 'node:http'
import { json } from 'node:stream/consumers'

import { readSettings } from '/app/domain/settings/services/settings'
import { errorText } from '/locales/translate'
import { LoopbackServer } from '/tests/loopbackServer'

import { checkConnection, newConnection } from './connectionForm'
import { readPassword, removeConnection, saveConnection } from './connections'
import { runRemoteSql } from './remoteSql'

let respond: (response: ServerResponse) => unknown
let seen: { authorization?: string; body: unknown }[]
const server = new LoopbackServer(async (request, response) => {
  seen.push({
    authorization: request.headers.authorization,
    body: await json(request)
  })
  respond(response)
})
const connection = { ...newConnection('remoteDb'), user: 'ada' }

beforeAll(async () => {
  connection.url = (await server.start()).url
  await saveConnection(connection, 'sésame')
})
beforeEach(() => void (seen = []))
afterAll(() => server.stop())

it('sends the stored credentials, and is read-only unless writes are allowed', async () => {
  respond = response => response.end('{"columns":["n"],"rows":[[1]]}')

  const result = await runRemoteSql(connection, 'SELECT 1')
  await runRemoteSql({ ...connection, allowsWrites: true }, 'DELETE FROM t')

  expect(result).toEqual({
    columns: [{ name: 'n', type: null }],
    rows: [[1]],
    truncated: false
  })
  expect(seen).toMatchObject([
    {
      authorization: `Basic ${Buffer.from('ada:sésame').toString('base64')}`,
      body: { sql: 'SELECT 1', readOnly: true }
    },
    { body: { readOnly: false } }
  ])
})

it.each([
  [
    400,
    '{"error":"relation \\"t\\" does not exist"}',
    'relation "t" does not exist'
  ],
  [401, '', 'The server refused the user name or password.'],
  [502, '<html>', 'The server answered with status 502.'],
  [200, '<html>', 'The server’s answer was not understood'],
  [307, '', 'The server redirects']
])('explains an answer with status %i', async (status, body, text) => {
  respond = response =>
    response.writeHead(status, { location: '/again' }).end(body)

  expect(await runRemoteSql(connection, 'SELECT 1').catch(errorText)).toContain(
    text
  )
  expect(seen).toHaveLength(1)
})

it('closes the request when it is cancelled', async () => {
  const stop = new AbortController()
  const closed = new Promise(resolve => {
    respond = response => {
      resolve(once(response, 'close'))
      stop.abort()
    }
  })

  await expect(
    runRemoteSql(connection, 'SELECT 1', { signal: stop.signal })
  ).rejects.toHaveProperty('name', 'Cancelled')
  await closed
})

it('takes plain HTTP for this device alone', () => {
  const isTaken = (url: string): boolean =>
    !('errors' in checkConnection({ ...connection, url }))

  expect(
    ['https://db.test/sql', 'http://localhost:4327', 'http://[::1]/'].filter(
      isTaken
    )
  ).toHaveLength(3)
  expect(
    [
      'http://db.test',
      'http://127.0.0.1.db.test',
      'https://ada:pw@db.test',
      'db'
    ].filter(isTaken)
  ).toEqual([])
})

it('keeps the password out of the settings, and forgets it with the connection', async () => {
  expect(JSON.stringify(readSettings())).not.toContain('sésame')
  await removeConnection(connection)

  expect([readSettings().connections, await readPassword(connection)]).toEqual([
    [],
    ''
  ])
})
