import { v4 as uuid } from 'uuid'

import type { Source } from '/app/domain/sources/models/Source'

export const fileSource = (uri: string, format: string): Source => ({
  id: uuid(),
  type: 'file',
  uri,
  format,
  headers: [],
  cachedPath: null,
  status: 'ready',
  error: null
})
