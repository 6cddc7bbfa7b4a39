import { execFileSync } from 'node:child_process'

/** Throws unless GDAL's validator accepts the file. */
export const validateGeoPackage = (file: string) =>
  execFileSync('/usr/bin/python3', [
    ...['-m', 'osgeo_utils.samples.validate_gpkg'],
    ...['-k', '--extra', '--warning-as-error', file]
  ])

/** Features as GDAL reads them, in the file's own CRS. `sql` may use SpatiaLite's functions. */
export const readWithGdal = (
  file: string,
  sql: string
): { properties: Record<string, any>; geometry: any }[] =>
  JSON.parse(
    execFileSync(
      'ogr2ogr',
      ['-f', 'GeoJSON', '/vsistdout/', file, '-dialect', 'sqlite', '-sql', sql],
      { encoding: 'utf8', maxBuffer: 1 << 28 }
    )
  ).features
