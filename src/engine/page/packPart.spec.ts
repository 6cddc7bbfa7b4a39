import { randomBytes } from 'node:crypto'

import type { EngineHost } from '/engine/host/types'

import { packPart } from './packPart'

it('gives a part up once it is past its room, and says about how large it is', async () => {
  const noise = new Uint8Array(randomBytes(1e6))
  let read = 0
  function* pieces() {
    while (read < 300) yield { bytes: noise, share: ++read / 300 }
  }
  const host = { progress: () => undefined } as unknown as EngineHost

  const { file, size } = await packPart(
    pieces(),
    { part: 'noise', room: 8e6 },
    host
  )

  expect(file).toBeNull()
  expect(read).toBeLessThan(10)
  expect(size / 400e6).toBeCloseTo(1, 1)
})
