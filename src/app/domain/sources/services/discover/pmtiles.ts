import type { Discover } from '/app/domain/sources/models/UrlSource'
import { hostOf } from '/app/domain/sources/services/address'
import { remoteRanges } from '/app/domain/sources/services/fetchTiles'
import { UserError } from '/errors/UserError'
import { describePmtiles, openPmtiles } from '/geo/tiles/pmtiles'
import { archiveTypeOf } from '/geo/tiles/TileArchive'

export const discoverPmtiles: Discover = async ({
  address,
  secret,
  signal
}) => {
  const read = remoteRanges(address, secret, signal)
  if (archiveTypeOf(await read(0, 8)) !== 'pmtiles')
    throw new UserError('offline.reason.notPmtiles')
  const { name, tiles } = await describePmtiles(openPmtiles(read))
  return [{ name: name || hostOf(address), tiles }]
}
