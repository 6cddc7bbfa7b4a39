import { databases } from '/libs/database'
import { engine } from '/libs/engine'
import { files } from '/libs/files'

import type { Contract } from './contract'

export const nativeAdapters = { databases, engine, files }

export const keepsContract = (contract: Contract): void =>
  Object.entries(contract).forEach(([name, { observe, expected }], index) =>
    it(name, async () => {
      expect(await observe(nativeAdapters, `case${index}`)).toEqual(expected)
    })
  )
