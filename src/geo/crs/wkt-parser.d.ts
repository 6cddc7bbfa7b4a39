declare module 'wkt-parser' {
  /** Reads WKT 1, WKT 2 or PROJJSON. Angles are in radians and offsets in metres. */
  const parse: (definition: string | object) => Record<string, unknown>
  export default parse
}
