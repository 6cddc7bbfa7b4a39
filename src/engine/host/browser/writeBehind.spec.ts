import fc from 'fast-check'

import { type ByteStore, memoryStore } from '/engine/host/storeVfs'

import { writeBehind } from './writeBehind'

const PAGE = 2 ** 17
const newStore = (): Required<ByteStore> => memoryStore() as Required<ByteStore>

const read = (store: ByteStore, offset: number, length: number): Buffer => {
  const bytes = Buffer.alloc(length)
  return bytes.subarray(0, store.readInto(bytes, offset))
}

it('writes pages that follow one another as one', () => {
  const file = newStore()
  const write = jest.spyOn(file, 'write')
  const store = writeBehind(file)
  for (let page = 0; page < 16; page++)
    store.write(new Uint8Array(PAGE), page * PAGE)
  store.drain()
  expect(write).toHaveBeenCalledTimes(2)
})

it('reads and leaves the same bytes as the file alone, in any order', () => {
  const step = fc.record({
    isRead: fc.nat(3).map(lot => lot === 0),
    jump: fc.constantFrom(0, 0, 0, 2, -1, -3, -12),
    pages: fc.constantFrom(1, 1, 2, 9)
  })
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 20 }), steps => {
      const [plain, file] = [newStore(), newStore()]
      const store = writeBehind(file)
      let offset = 0
      for (const [index, { isRead, jump, pages }] of steps.entries()) {
        offset = Math.max(0, offset + jump * PAGE)
        const bytes = Buffer.alloc(pages * PAGE, index + 1)
        if (isRead) {
          const expected = read(plain, offset, bytes.length)
          expect(read(store, offset, bytes.length).equals(expected)).toBe(true)
        } else for (const each of [plain, store]) each.write(bytes, offset)
        offset += bytes.length
        expect(store.size()).toBe(plain.size())
      }
      store.drain()
      const whole = read(plain, 0, plain.size())
      expect(read(file, 0, file.size()).equals(whole)).toBe(true)
    }),
    { seed: 1, numRuns: 12 }
  )
})
