/** Lower case and with no dot; empty when the name has none. */
export const extensionOf = (fileName: string): string =>
  /\.([^./\\]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? ''

/** A file from an archive keeps its folders. */
export const withoutExtension = (fileName: string): string =>
  fileName.replace(/\.[^./\\]+$/, '')

/** The name that a file gives to its only layer. */
export const layerNameOf = (fileName: string): string =>
  withoutExtension(fileName).replace(/^.*[/\\]/, '') || fileName
