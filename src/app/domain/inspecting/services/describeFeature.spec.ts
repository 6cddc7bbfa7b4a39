import { readFeature } from '/app/domain/features/services'
import { unmeasured } from '/app/domain/position/services/capture'
import { add, newSurvey, point } from '/tests/survey'

import { hasKnownHeight } from './describeFeature'

it('tells a height of 0 from one that nobody measured', async () => {
  const layer = await newSurvey({ hasZ: true })
  const isKnown = async (values: Parameters<typeof add>[1]): Promise<boolean> =>
    hasKnownHeight((await readFeature(layer, await add(layer, values)))!)
  const geometry = point(10, 50, 0)
  const observation = unmeasured('manual')

  expect(await isKnown({ geometry, observation })).toBe(false)
  expect(
    await isKnown({ geometry, observation: { ...observation, altitudeM: 0 } })
  ).toBe(true)
  expect(await isKnown({ geometry })).toBe(true)
})
