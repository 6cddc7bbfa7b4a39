import {
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync
} from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { ensureTrino } from '../../scripts/system/trino.mjs'
import { freePort } from '../support/postgis'
import { startProgram } from '../support/startProgram'

const PLUGINS = ['geospatial', 'memory', 'postgresql', 'tpch']
// Quick compilation alone halves the start-up.
const JAVA_OPTIONS = [
  '-Xmx1G',
  '-XX:+UseG1GC',
  '-XX:TieredStopAtLevel=1',
  '-Djdk.attach.allowAttachSelf=true'
]

const writeProperties = (file: string, values: object) => {
  mkdirSync(path.dirname(file), { recursive: true })
  writeFileSync(
    file,
    Object.entries(values)
      .map(pair => pair.join('='))
      .join('\n')
  )
}

/** A real coordinator, which does none of the work, and a worker. Its `gis` catalog is that PostGIS. */
export const startTrino = async (postgisPort: number) => {
  const installed = ensureTrino()
  const home = `${installed}/opt/trino-server`
  const folder = mkdtempSync(path.join(os.tmpdir(), 'gismap-trino-'))
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`
  const ask = async (route: string) =>
    (
      await fetch(`${url}/v1/${route}`, { headers: { 'X-Trino-User': 'ada' } })
    ).json()

  mkdirSync(`${folder}/plugin`)
  for (const name of PLUGINS)
    symlinkSync(`${home}/plugin/${name}`, `${folder}/plugin/${name}`)
  for (const name of ['memory', 'tpch'])
    writeProperties(`${folder}/catalog/${name}.properties`, {
      'connector.name': name
    })
  writeProperties(`${folder}/catalog/gis.properties`, {
    'connector.name': 'postgresql',
    'connection-url': `jdbc:postgresql://127.0.0.1:${postgisPort}/postgres`,
    'connection-user': 'gis'
  })

  const startNode = (name: string, ownPort: number, role: object) => {
    const cwd = `${folder}/${name}`
    writeProperties(`${cwd}/config.properties`, {
      ...role,
      'node.environment': 'test',
      'node.id': name,
      'node.bind-ip': '127.0.0.1',
      'node.internal-address': '127.0.0.1',
      'http-server.http.port': ownPort,
      'discovery.uri': url,
      'plugin.dir': `${folder}/plugin`,
      'catalog.config-dir': `${folder}/catalog`
    })
    return startProgram(
      `${installed}/bin/java`,
      [
        ...JAVA_OPTIONS,
        '-cp',
        `${home}/lib/*`,
        '-Dconfig=config.properties',
        'io.trino.server.TrinoServer'
      ],
      { cwd },
      async () =>
        !(await (await fetch(`http://127.0.0.1:${ownPort}/v1/info`)).json())
          .starting
    )
  }
  const workerPort = await freePort()
  const stops = await Promise.all([
    startNode('coordinator', port, {
      coordinator: true,
      'node-scheduler.include-coordinator': false
    }),
    startNode('worker', workerPort, { coordinator: false })
  ])

  return {
    url,
    /** The states of the queries whose text contains `mark`. */
    statesOf: async (mark: string): Promise<string[]> =>
      (await ask('query'))
        .filter(({ query }: { query: string }) => query.includes(mark))
        .map(({ state, errorCode }: any) => errorCode?.name ?? state),
    stop: async () => {
      await Promise.all(stops.map(stop => stop()))
      rmSync(folder, { recursive: true, force: true })
    }
  }
}
