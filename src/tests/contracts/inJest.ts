import { databases } from '/libs/database'
import { engine } from '/libs/engine'
import { files } from '/libs/files'

import type { Contract } from './contract'

export const nativeAdapters = { databases, engine, files }

let folderCount = 0

export const keepsContract = (contract: Contract): void =>
  Object.entries(contract).forEach(([name, { observe, expected }]) =>
    it(name, async () => {
      expect(await observe(nativeAdapters, `case${folderCount++}`)).toEqual(
        expected
      )
    })
  )
