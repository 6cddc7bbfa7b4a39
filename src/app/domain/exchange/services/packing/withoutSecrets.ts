import type { Source } from '/app/domain/sources/models/Source'
import type { TileSet } from '/geo/tiles/TileSet'

const USER_INFO = /^([a-z][\w+.-]*:\/\/)[^/?#]*@/i
const SECRET_PARAMETER =
  /([?&](?:[\w.-]*(?:key|token|secret|password|passwd|signature|credential)[\w.-]*|sig|auth|pwd|app_?code|code|tk)=)[^&#]*/gi

const cleanAddress = (address: string): string =>
  address.replace(USER_INFO, '$1').replace(SECRET_PARAMETER, '$1')

export const hasSecrets = ({ headers, uri, tiles }: Source): boolean =>
  headers.length > 0 ||
  [uri, tiles?.template ?? ''].some(
    address => cleanAddress(address) !== address
  )

export const tilesWithoutSecrets = (tiles: TileSet): TileSet => ({
  ...tiles,
  template: tiles.template && cleanAddress(tiles.template)
})

/** Header values are never in a source. A password or a key in its address is blanked. */
export const withoutSecrets = (source: Source): Source =>
  hasSecrets(source)
    ? {
        ...source,
        uri: cleanAddress(source.uri),
        tiles: source.tiles && tilesWithoutSecrets(source.tiles),
        // An error's text may quote the address.
        status: 'ready',
        error: null
      }
    : source
