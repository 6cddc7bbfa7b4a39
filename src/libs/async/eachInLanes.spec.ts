import { delay } from './delay'
import { eachInLanes } from './eachInLanes'

const ITEMS = Array.from({ length: 40 }, (_, index) => index)

it('keeps the order of the items, however long each takes', async () => {
  const results = await eachInLanes(ITEMS, {}, async item => {
    await delay(item % 3)
    return item
  })
  expect(results).toEqual(ITEMS)
})

it('starts nothing after a failure, and leaves nothing running', async () => {
  let [begun, running] = [0, 0]
  const work = eachInLanes(ITEMS, {}, async item => {
    if (item === 2) throw new Error('full')
    begun++
    running++
    await delay(5)
    running--
  })
  await expect(work).rejects.toThrow('full')
  expect([begun, running]).toEqual([5, 0])
})
