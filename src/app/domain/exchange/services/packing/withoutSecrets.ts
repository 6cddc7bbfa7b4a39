import type { Source } from '/app/domain/sources/models/Source'

const USER_INFO = /^([a-z][\w+.-]*:\/\/)[^/?#]*@/i
const SECRET_PARAMETER =
  /([?&](?:[\w.-]*(?:key|token|secret|password|passwd|signature|credential)[\w.-]*|sig|auth|pwd|app_?code|code|tk)=)[^&#]*/gi

const cleanAddress = (address: string): string =>
  address.replace(USER_INFO, '$1').replace(SECRET_PARAMETER, '$1')

/** Header values are never in a source. A password or a key in its address is blanked. */
export const withoutSecrets = (source: Source): Source => ({
  ...source,
  uri: cleanAddress(source.uri),
  ...(source.tiles?.template && {
    tiles: { ...source.tiles, template: cleanAddress(source.tiles.template) }
  }),
  // An error's text may quote the address.
  status: 'ready',
  error: null
})

export const hasSecrets = ({ headers, uri, tiles }: Source): boolean =>
  headers.length > 0 ||
  [uri, tiles?.template ?? ''].some(
    address => cleanAddress(address) !== address
  )
