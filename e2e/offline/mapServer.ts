import { spawn } from 'node:child_process'
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { LoopbackServer } from './servers'

const PROGRAM = '/usr/bin/mapserv'
export const hasMapServer = existsSync(PROGRAM)

export const FIELD_COLORS = { west: '#20a040', east: '#e0a000' }

const polygon = (color: string, west: number, east: number) => `
  LAYER
    NAME "${color.slice(1)}" GROUP "fields" TYPE POLYGON STATUS ON EXTENT ${west} 50 ${east} 50.07
    PROJECTION "init=epsg:4326" END
    METADATA "wms_group_title" "Fields" "wms_title" "Field ${color}" END
    FEATURE POINTS ${west} 50 ${east} 50 ${east} 50.07 ${west} 50.07 ${west} 50 END END
    CLASS STYLE COLOR "${color}" END END
  END`

const MAP_FILE = `MAP
  NAME "farm" EXTENT 10 50 10.1 50.07
  PROJECTION "init=epsg:4326" END
  WEB METADATA
    "wms_title" "Farm" "wms_srs" "EPSG:4326 EPSG:3857" "ows_enable_request" "*" "wms_attribution_title" "© The farm"
  END END
  ${polygon(FIELD_COLORS.west, 10, 10.05)}
  ${polygon(FIELD_COLORS.east, 10.05, 10.1)}
END`

/** The real MapServer, as a CGI program behind a loopback port. By default it serves two fields side by side. */
export const startMapServer = async (mapFile = MAP_FILE) => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'gismap-mapserver-'))
  writeFileSync(`${folder}/farm.map`, mapFile)
  writeFileSync(
    `${folder}/mapserver.conf`,
    `CONFIG ENV MS_MAP_NO_PATH "1" END MAPS farm "${folder}/farm.map" END END`
  )

  const server = await new LoopbackServer(async (request, response) => {
    const { hostname, port, search } = new URL(request.url!, server.url)
    const { stdout } = spawn(PROGRAM, {
      stdio: ['ignore', 'pipe', 'ignore'],
      env: {
        MAPSERVER_CONFIG_FILE: `${folder}/mapserver.conf`,
        REQUEST_METHOD: 'GET',
        QUERY_STRING: search.slice(1),
        SERVER_NAME: hostname,
        SERVER_PORT: port,
        SCRIPT_NAME: '/wms'
      }
    })
    const output = Buffer.concat(await stdout.toArray())
    const end = output.indexOf('\r\n\r\n')
    const type = /content-type: (.*)/i.exec(
      output.toString('latin1', 0, end)
    )?.[1]
    const status = /status: (\d+)/i.exec(output.toString('latin1', 0, end))?.[1]
    response.writeHead(type ? Number(status ?? 200) : 502, {
      'content-type': type ?? 'text/plain',
      'access-control-allow-origin': '*'
    })
    response.end(output.subarray(end + 4))
  }).start()

  return {
    url: server.url,
    stop: async () => {
      await server.stop()
      rmSync(folder, { recursive: true, force: true })
    }
  }
}
