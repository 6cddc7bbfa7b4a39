declare module 'iconv-lite/encodings/sbcs-data-generated.js' {
  const tables: unknown
  export default tables
}
