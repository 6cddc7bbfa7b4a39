import { describeSamples } from '/tests/vectorSamples'

describe.each([
  'geojson',
  'shapefile',
  'geopackage',
  'kml',
  'gpx',
  'csv',
  'flatgeobuf',
  'geoparquet',
  'dxf'
])('%s', describeSamples)
