import type { CrsTable } from '/geo/crs/table'

import generated from './table.generated.json'

export const crsTable = generated as unknown as CrsTable
