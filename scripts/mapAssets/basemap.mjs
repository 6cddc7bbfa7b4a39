import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { run } from '../system/commands.mjs'
import { ensureConda, ensureDebian } from '../system/install.mjs'

const MAX_ZOOM = 6

/** `from` gives a feature's first zoom. Natural Earth counts zooms on 256-point tiles. */
const themes = (cartopy, magics) => [
  { name: 'water', file: `${cartopy}/physical/ne_10m_ocean`, from: '0' },
  {
    name: 'water',
    file: `${cartopy}/physical/ne_10m_lakes`,
    from: 'min_zoom - 1'
  },
  {
    name: 'rivers',
    file: `${cartopy}/physical/ne_10m_rivers_lake_centerlines`,
    from: 'MAX(3, min_zoom - 1)'
  },
  {
    name: 'urban',
    file: `${cartopy}/cultural/ne_10m_urban_areas`,
    from: 'MAX(5, min_zoom - 1)'
  },
  {
    name: 'roads',
    file: `${cartopy}/cultural/ne_10m_roads`,
    from: 'MAX(5, min_zoom)',
    where: "featurecla = 'Road'"
  },
  {
    name: 'regions',
    file: `${magics}/ne_10m_admin_1_states_provinces_lines`,
    from: 'MAX(3, min_zoom - 1)',
    where: 'min_zoom < 9'
  },
  {
    name: 'borders',
    file: `${cartopy}/cultural/ne_10m_admin_0_boundary_lines_land`,
    from: '0'
  },
  {
    name: 'countries',
    file: `${cartopy}/cultural/ne_10m_admin_0_countries`,
    from: 'MIN_LABEL - 0.7',
    select:
      'MakePoint(LABEL_X, LABEL_Y) AS geometry, NAME AS name, LABELRANK AS rank'
  },
  {
    name: 'seas',
    file: `${cartopy}/physical/ne_10m_geography_marine_polys`,
    from: 'min_label - 0.5',
    select:
      'ST_PointOnSurface(geometry) AS geometry, label AS name, scalerank AS rank',
    where: 'label IS NOT NULL'
  },
  {
    name: 'places',
    file: `${magics}/ne_10m_populated_places_simple`,
    from: 'MAX(3, (scalerank + 5) / 2)',
    select: 'geometry, name, scalerank * 20 - rank_max AS rank',
    encoding: 'CP1252'
  }
]

export const buildBasemap = folder => {
  ensureDebian('libmagics++-data')
  const conda =
    process.env.GDAL_PREFIX ??
    ensureConda('basemap', ['gdal', 'sqlite>=3.50', 'cartopy_offlinedata'])
  const env = { ...process.env, PROJ_DATA: `${conda}/share/proj` }
  const ogr2ogr = (...args) => run(`${conda}/bin/ogr2ogr`, args, { env })
  const scratch = mkdtempSync(path.join(os.tmpdir(), 'basemap-'))
  const tables = path.join(scratch, 'tables.gpkg')

  // GDAL sets zooms by table, so each theme becomes one table for each zoom.
  const zoomsByTable = {}
  const sources = themes(
    `${conda}/share/cartopy/shapefiles/natural_earth`,
    '/usr/share/magics/10m'
  )
  for (const [
    index,
    { name, file, from, select, where, encoding }
  ] of sources.entries()) {
    for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
      const table = `theme${index}_${zoom}`
      const shown = zoom === MAX_ZOOM ? '1' : `${from} < ${zoom + 1}`
      const quarterPoint = 360 / 2048 / 2 ** zoom
      const columns =
        select ?? `ST_Simplify(geometry, ${quarterPoint}) AS geometry`
      ogr2ogr(
        ...[
          '-append',
          '-nln',
          table,
          '-nlt',
          'GEOMETRY',
          '-a_srs',
          'EPSG:4326',
          '-dialect',
          'sqlite'
        ],
        ...[
          '-sql',
          `SELECT ${columns} FROM ${path.basename(file)} WHERE ${shown} AND ${where ?? 1}`
        ],
        ...[
          '-makevalid',
          '-clipdst',
          '-180',
          '-85.05',
          '180',
          '85.05',
          '-skipfailures'
        ],
        ...(encoding ? ['-oo', `ENCODING=${encoding}`] : []),
        ...[tables, `${file}.shp`]
      )
      zoomsByTable[table] = { target_name: name, minzoom: zoom, maxzoom: zoom }
    }
  }

  const archive = path.join(folder, 'basemap.pmtiles')
  rmSync(archive, { force: true })
  const options = {
    MINZOOM: 0,
    MAXZOOM: MAX_ZOOM,
    BUFFER: 32,
    NAME: 'Natural Earth',
    CONF: JSON.stringify(zoomsByTable)
  }
  ogr2ogr(
    ...Object.entries(options).flatMap(([key, value]) => [
      '-dsco',
      `${key}=${value}`
    ]),
    archive,
    tables
  )
  rmSync(scratch, { recursive: true })
}
