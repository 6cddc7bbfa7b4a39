import type { Crs } from '/geo/types'

export const crsLabel = ({ name, code }: Crs): string =>
  code ? `${name} (${code})` : name
