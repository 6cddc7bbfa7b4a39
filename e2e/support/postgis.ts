import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync
} from 'node:fs'
import { type AddressInfo, createServer } from 'node:net'
import os from 'node:os'
import path from 'node:path'

const version = existsSync('/usr/lib/postgresql')
  ? readdirSync('/usr/lib/postgresql').find(name =>
      existsSync(`/usr/share/postgresql/${name}/extension/postgis.control`)
    )
  : undefined
export const hasPostgis = version !== undefined

export const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await new Promise(resolve => server.close(resolve))
  return port
}

/** PostgreSQL refuses to run as root. */
const serverAccount = () => {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']))
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : null
}

/** A new, empty PostGIS on a loopback port. It trusts every user, and `gis` is its superuser. */
export const startPostgis = async () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'gismap-postgis-'))
  const account = serverAccount()
  if (account) chownSync(folder, account.uid, account.gid)
  const run = (program: string, args: string[], input?: string) =>
    execFileSync(`/usr/lib/postgresql/${version}/bin/${program}`, args, {
      ...account,
      cwd: folder,
      input,
      encoding: 'utf8',
      maxBuffer: 1 << 28,
      stdio: 'pipe'
    })

  const port = await freePort()
  const data = ['-D', `${folder}/data`]
  const url = `postgresql://gis@127.0.0.1:${port}/postgres`
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=off -c jit=off`
  run('initdb', [...data, '-U', 'gis', '-A', 'trust', '-E', 'UTF8', '-N'])
  run('pg_ctl', [...data, '-l', `${folder}/log`, '-o', settings, '-w', 'start'])

  /** Runs statements, and gives their rows as lines of `|`-separated text. */
  const execute = (sql: string) =>
    run('psql', [url, '-XAtq', '-v', 'ON_ERROR_STOP=1'], sql).trim()
  execute('CREATE EXTENSION postgis')

  return {
    port,
    url,
    execute,
    rows: (select: string): Record<string, unknown>[] =>
      JSON.parse(execute(`SELECT json_agg(q) FROM (${select}) q`) || '[]'),
    stop: () => {
      run('pg_ctl', [...data, '-m', 'immediate', '-w', 'stop'])
      rmSync(folder, { recursive: true, force: true })
    }
  }
}

export type Postgis = Awaited<ReturnType<typeof startPostgis>>
