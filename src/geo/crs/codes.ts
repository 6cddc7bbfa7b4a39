const CODE =
  /^(?:.*\b(EPSG|ESRI)\b(?:\.xml)?[\s:/#]+(?:[\d.]*[:/])?)?(\d{3,6})(?:\+\d+)?$/i
const WKT_CODE =
  /(?:AUTHORITY|ID)\s*\[\s*"(EPSG|ESRI)"\s*,\s*"?(\d+)"?[^[\]]*(?:\[[^[\]]*\])?\]\s*(?:,\s*REMARK\[[^\]]*\])?\]\s*$/i

/** The code in `27700`, `epsg:27700`, an OGC URN or URL, or at the end of a WKT. */
export const codeInText = (text: string): string | null => {
  if (/^[^[]*\bCRS:?84h?$/i.test(text) || /^WGS ?84$/i.test(text))
    return 'EPSG:4326'
  if (/^[^[]*\bCRS:?83$/i.test(text)) return 'EPSG:4269'
  if (/^[^[]*\bCRS:?27$/i.test(text)) return 'EPSG:4267'
  const match = (text.includes('[') ? WKT_CODE : CODE).exec(text)
  return match && `${(match[1] ?? 'EPSG').toUpperCase()}:${match[2]}`
}

interface CrsObject {
  id?: { authority?: string; code?: string | number }
  properties?: { name?: string; code?: string | number; href?: string }
}

/** What PROJJSON's `id`, or the `crs` member of GeoJSON from before RFC 7946, calls the CRS. */
export const labelInObject = ({ id, properties }: CrsObject): string | null => {
  if (id) return `${id.authority}:${id.code}`
  const label =
    properties?.name ??
    properties?.code ??
    properties?.href?.replace?.(/\/(proj4|ogcwkt|esriwkt)?\/?$/, '')
  return label === undefined ? null : String(label)
}
