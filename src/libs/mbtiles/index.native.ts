import { openNativeDriver } from '/libs/database/nativeDriver'
import { nativePath } from '/libs/files/nativePath'

import type { MbtilesFiles } from './types'

export const mbtiles: MbtilesFiles = {
  read: async (path, work, signal) => {
    const driver = openNativeDriver(path)
    try {
      return await work(
        <Row>(sql: string) => driver.scan(sql, [], { signal }) as Promise<Row[]>
      )
    } finally {
      await driver.close()
    }
  },
  // The form that MapLibre Native makes for itself. Given only the file, it would trust its metadata.
  template: async path =>
    `mbtiles://${encodeURI(nativePath(path))}?file={x}/{y}/{z}`
}
