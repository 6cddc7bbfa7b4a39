import type { Crs } from '/geo/types'

export const WGS84: Crs = {
  name: 'WGS 84',
  code: 'EPSG:4326',
  proj: '+proj=longlat +datum=WGS84 +no_defs',
  wkt: 'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563,AUTHORITY["EPSG","7030"]],AUTHORITY["EPSG","6326"]],PRIMEM["Greenwich",0,AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],AXIS["Latitude",NORTH],AXIS["Longitude",EAST],AUTHORITY["EPSG","4326"]]'
}

export const EQUATOR_RADIUS_M = 6_378_137
export const ECCENTRICITY_SQUARED = 6.69437999014e-3
