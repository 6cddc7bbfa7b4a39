export const SAMPLE_TABLES = {
  /** Multipolygons in WGS 84. */
  world: 'geopackage/world',
  /** Multipolygons in NAD27. */
  counties: 'geopackage/north-carolina-nad27',
  /** Polygons in the British National Grid. */
  buildings: 'geopackage/soho-buildings-osgb',
  holes: 'shapefile/polygon-holes',
  docks: 'geojson/london-cycle-hire',
  quakes: 'geojson/usgs-earthquakes-z',
  roads: 'geojson/seoul-roads',
  rivers: 'geojson/river-web-mercator',
  mixed: 'geojson/all-geometry-types'
}

export interface Case {
  /** Expressions that must give the same values. */
  values?: string[]
  /** Expressions that must give the same shapes. */
  shapes?: string[]
  /** What follows FROM, with an order. */
  from: string
  /** PostGIS's wording, where it needs a cast or a transform that the app does by itself. */
  inPostgis?: (sql: string) => string
  /** A share of each value. */
  tolerance?: number
}

const each = (names: string, args: string) =>
  names.split(' ').map(name => `${name}(${args})`)

/** PostGIS measures in metres on `geography`. */
const asGeography = (sql: string) =>
  sql.replace(/\b([ab]\.)?geom\b/g, 'ST_Transform($&, 4326)::geography')

const RELATIONS =
  'ST_Intersects ST_Disjoint ST_Contains ST_Within ST_Covers ST_CoveredBy ST_Touches ST_Crosses ST_Overlaps ST_Equals ST_Relate'
const OVERLAYS = 'ST_Intersection ST_Difference ST_SymDifference ST_Union'
const first = (table: string, count = 60) =>
  `(SELECT * FROM ${table} WHERE geom IS NOT NULL ORDER BY rowid LIMIT ${count})`
const rowsOf = (table: string) => `${first(table)} a ORDER BY rowid`
const pairsOf = (a: string, b: string) =>
  `${a} a, ${b} b ORDER BY a.rowid, b.rowid`
const ONE_ROW = '(SELECT 1) a'

export const CASES: Case[] = [
  ...Object.keys(SAMPLE_TABLES).map(table => ({
    from: rowsOf(table),
    values: [
      ...each(
        'ST_SRID GeometryType ST_GeometryType ST_Dimension ST_IsEmpty ST_IsValid ST_NPoints ST_NumGeometries ST_XMin ST_YMin ST_XMax ST_YMax',
        'geom'
      ),
      ...each('ST_AsText ST_AsEWKT', 'geom, 4'),
      'ST_AsText(geom, 12)',
      'ST_AsText(geom)'
    ],
    shapes: [
      ...each(
        'ST_Centroid ST_Envelope ST_ConvexHull ST_Multi ST_Force2D ST_MakeValid',
        'geom'
      ),
      'ST_GeometryN(geom, 1)',
      'ST_GeomFromText(ST_AsText(geom))',
      'ST_GeomFromEWKT(ST_AsEWKT(geom))',
      'ST_GeomFromWKB(ST_AsBinary(geom))',
      'ST_GeomFromGeoJSON(ST_AsGeoJSON(ST_SetSRID(geom, 4326), 12))'
    ]
  })),
  {
    from: rowsOf('quakes'),
    values: [...each('ST_X ST_Y ST_Z ST_M', 'geom'), 'ST_AsGeoJSON(geom, 5)']
  },
  {
    from: `(SELECT rowid, ST_GeometryN(geom, 1) AS geom FROM holes) a ORDER BY rowid`,
    values: each('ST_NumInteriorRings ST_IsValidReason ST_IsClosed', 'geom'),
    shapes: [
      ...each('ST_ExteriorRing ST_Boundary ST_PointOnSurface', 'geom'),
      'ST_InteriorRingN(geom, 1)',
      'ST_MakePolygon(ST_ExteriorRing(geom))'
    ]
  },
  {
    from: `(SELECT rowid, ST_GeometryN(geom, 1) AS geom FROM ${first('roads')} r) a ORDER BY rowid`,
    values: each('ST_IsSimple ST_IsClosed', 'geom'),
    shapes: [
      ...each('ST_StartPoint ST_EndPoint ST_LineMerge', 'geom'),
      ...each('ST_Simplify ST_SimplifyPreserveTopology', 'geom, 0.0001'),
      'ST_PointN(geom, 2)',
      'ST_PointN(geom, -2)'
    ]
  },
  {
    from: ONE_ROW,
    values: [
      ...[
        'ST_Point(1, 2.5, 4326)',
        'ST_MakePoint(1, 2, 3, 4)',
        ...each('ST_Union ST_Collect ST_MakeLine', 'ST_Point(1, 2), NULL'),
        'ST_MakeEnvelope(0, 1, 2, 3, 27700)',
        'ST_SetSRID(ST_Point(1, 2), 3857)',
        'ST_MakeLine(ST_Point(0, 0), ST_Point(3, 4))',
        'ST_Collect(ST_Point(0, 0), ST_Point(3, 4))',
        "ST_GeomFromText('LINESTRING M (0 0 1, 1 1 2)')",
        "ST_GeomFromText('POLYGON EMPTY')"
      ].flatMap(geom => each('ST_AsText ST_SRID', geom)),
      ...each('ST_Distance ST_Azimuth', 'ST_Point(0, 0), ST_Point(-3, 4)'),
      ...each(
        'ST_Area ST_Length ST_Perimeter',
        'ST_Buffer(ST_Point(0, 0), 10)'
      ),
      "ST_IsValidReason(ST_GeomFromText('POLYGON((0 0, 1 1, 1 0, 0 1, 0 0))'))",
      ...['0 0', '1 0', '0.5 0.5', '1.5 0.5', '3 3'].flatMap(place =>
        each(
          RELATIONS,
          `ST_GeomFromText('POLYGON((0 0, 2 0, 2 2, 0 0))'), ST_GeomFromText('POINT(${place})')`
        )
      )
    ]
  },

  {
    from: pairsOf(first('counties', 30), first('counties', 30)),
    values: each(RELATIONS, 'a.geom, b.geom')
  },
  {
    from: pairsOf(first('roads', 25), first('roads', 25)),
    values: each(RELATIONS, 'a.geom, b.geom')
  },
  {
    from: pairsOf(first('quakes', 100), first('world', 30)),
    values: each('ST_Intersects ST_Within ST_CoveredBy', 'a.geom, b.geom')
  },
  {
    from: `${first('counties', 12)} a, (SELECT rowid, ST_Envelope(geom) AS geom FROM ${first('counties', 12)} c) b ORDER BY a.rowid, b.rowid`,
    values: each(RELATIONS, 'b.geom, a.geom'),
    shapes: each(OVERLAYS, 'a.geom, b.geom')
  },
  {
    from: `${first('counties', 100)} a GROUP BY rowid % 3 ORDER BY rowid % 3`,
    shapes: each('ST_Union ST_Collect ST_Extent', 'geom')
  },
  { from: `${first('docks')} a`, shapes: ['ST_MakeLine(geom)'] },

  ...['counties', 'buildings', 'roads', 'rivers', 'world'].map(table => ({
    from: rowsOf(table),
    values: each('ST_Area ST_Length ST_Perimeter', 'geom'),
    inPostgis: asGeography,
    tolerance: 1e-5
  })),
  {
    from: pairsOf(first('quakes', 20), first('quakes', 20)),
    values: [
      ...each('ST_Distance ST_Azimuth', 'a.geom, b.geom'),
      'ST_DWithin(a.geom, b.geom, 300000)'
    ],
    inPostgis: asGeography
  },
  ...[
    ['counties', 'counties'],
    ['roads', 'roads'],
    ['docks', 'buildings'],
    ['quakes', 'counties']
  ].map(([a, b]) => ({
    from: pairsOf(first(a, 15), first(b, 15)),
    values: ['ST_Distance(a.geom, b.geom)'],
    inPostgis: asGeography,
    tolerance: 0.001
  })),
  ...['docks', 'buildings', 'roads', 'counties'].map(table => ({
    from: rowsOf(table),
    values: ['ST_Area(ST_Buffer(geom, 250))'],
    inPostgis: asGeography,
    // PostGIS buffers in a UTM zone, whose scale is off by up to 0.1%.
    tolerance: 0.003
  })),
  ...[
    ['docks', 27700],
    ['docks', 3857],
    ['buildings', 4326],
    ['rivers', 4326],
    ['roads', 32652],
    ['counties', 32019]
  ].map(([table, srid]) => ({
    from: rowsOf(String(table)),
    values: each('ST_XMin ST_YMax', `ST_Transform(geom, ${srid})`),
    tolerance: 1e-6
  }))
]

/** Two tables, our condition, the reach of our index lookup, and the condition in PostGIS. */
export const JOINS = [
  [
    'world',
    'quakes',
    'ST_Contains(a.geom, b.geom)',
    0,
    'ST_Contains(a.geom, b.geom)'
  ],
  [
    'world',
    'counties',
    'ST_Intersects(a.geom, b.geom)',
    0,
    'ST_Intersects(a.geom, ST_Transform(b.geom, 4326))'
  ],
  [
    'world',
    'buildings',
    'ST_Contains(a.geom, b.geom)',
    0,
    'ST_Contains(a.geom, ST_Transform(b.geom, 4326))'
  ],
  [
    'docks',
    'buildings',
    'ST_DWithin(a.geom, b.geom, 40)',
    40,
    asGeography('ST_DWithin(a.geom, b.geom, 40)')
  ],
  [
    'buildings',
    'docks',
    'ST_DWithin(a.geom, b.geom, 40)',
    40,
    asGeography('ST_DWithin(a.geom, b.geom, 40)')
  ]
] as const
