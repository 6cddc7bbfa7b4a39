/** `gismap FILE...` opens the app at an address that ends in this and a token. */
export const HANDOVER_PREFIX = '?open='

/** It lists the files' names as JSON. With an index after it, it gives that file. */
export const handedFilesPath = (token: string): string =>
  `handed/${encodeURIComponent(token)}/`
