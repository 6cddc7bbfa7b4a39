import fc from 'fast-check'

import { redo, undo } from '/app/domain/changes/services'
import { hasNews, type PreparedMerge } from '/app/domain/exchange/models/Merge'
import {
  addField,
  deleteField,
  renameField,
  setField
} from '/app/domain/features/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase, updateLayer } from '/app/domain/layers/services'
import { duplicateProject } from '/app/domain/projects/services'
import {
  add,
  allFeatures,
  change,
  contentOf,
  fresh,
  newSurvey,
  point,
  SAVE,
  save
} from '/tests/survey'
import { merge, send, sendChanges } from '/tests/team'

const RUNS = Number(process.env.PROPERTY_RUNS ?? 4)

const step = fc.record({
  device: fc.nat(2),
  kind: fc.nat(11),
  pick: fc.nat(20),
  value: fc.nat(3)
})
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

const copyOf = async (layer: LayerRef): Promise<LayerRef> => ({
  id: layer.id,
  projectId: (await duplicateProject(layer.projectId, 'Copy')).id
})

const threeDevices = async (): Promise<LayerRef[]> => {
  const layer = await newSurvey()
  for (const x of [1, 2]) await add(layer, { geometry: point(x, x) })
  await send(layer)
  return [layer, await copyOf(layer), await copyOf(layer)]
}

/** Few features and few values, so that edits collide often. */
const edit = async (
  layer: LayerRef,
  { device, kind, pick, value }: Step,
  index: number
): Promise<unknown> => {
  const { fields } = (await fresh(layer)).table
  const field = fields[pick % fields.length]
  const features = await allFeatures(layer)
  const id = features[pick % features.length]?.id
  const typed = field?.type === 'string' ? `v${value}` : value

  if (kind === 0 || !id) return add(layer, { geometry: point(pick, value) })
  if (kind === 1 || !field)
    return addField(layer, {
      name: `Field ${device} ${index}`,
      type: 'integer'
    })
  if (kind === 2) return save(layer, { action: 'delete', id })
  if (kind === 3) return change(layer, id, { geometry: point(value, value) })
  if (kind === 4)
    return value % 2 ? undo(layer) : undo(layer).then(() => redo(layer))
  if (kind === 5)
    return value % 2
      ? deleteField(layer, field.id)
      : renameField(layer, field.id, `Name ${index}`)
  if (kind === 6)
    return value % 2
      ? setField(layer, field.id, { value: typed }, SAVE)
      : updateLayer(layer, { name: `Layer ${pick}` })
  return change(layer, id, { props: { [field.id]: typed } })
}

const stateOf = async (layer: LayerRef) => {
  const db = await layerDatabase(layer)
  expect(
    await db.query('SELECT id FROM rtree_features_geom ORDER BY id')
  ).toEqual(
    await db.query('SELECT fid AS id FROM features WHERE geom NOT NULL')
  )
  const { name, extent } = await fresh(layer)
  return { name, extent, ...(await contentOf(layer)) }
}

it(
  'brings three devices to the same data after any edits, merges and choices',
  async () => {
    const meeting = fc.record({
      device: fc.nat(2),
      from: fc.integer({ min: 1, max: 2 }),
      sides: fc.array(fc.boolean(), { minLength: 1 })
    })
    const story = fc.array(
      fc.oneof(
        { weight: 4, arbitrary: step },
        { weight: 1, arbitrary: meeting }
      ),
      { minLength: 20, maxLength: 30 }
    )

    await fc.assert(
      fc.asyncProperty(
        story,
        fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
        async (events, order) => {
          const devices = await threeDevices()
          const choosing =
            (sides: boolean[]) =>
            ({ layers }: PreparedMerge) => ({
              picks: Object.fromEntries(
                layers
                  .flatMap(({ conflicts }) => conflicts)
                  .map(({ id }, index) => [
                    id,
                    sides[index % sides.length]
                      ? ('mine' as const)
                      : ('theirs' as const)
                  ])
              )
            })
          for (const [index, event] of events.entries()) {
            const layer = devices[event.device]!
            if ('kind' in event) await edit(layer, event, index)
            else
              await merge(
                layer,
                await send(devices[(event.device + event.from) % 3]!),
                choosing(event.sides)
              )
          }

          const [hub, ...others] = order.map(index => devices[index]!) as [
            LayerRef,
            ...LayerRef[]
          ]
          for (const other of others)
            await merge(hub, await send(other), choosing([true, false]))
          const result = await send(hub)
          for (const other of others) {
            await merge(other, result)
            expect(await stateOf(other)).toEqual(await stateOf(hub))
          }
          expect(
            (await merge(hub, await sendChanges(others[0]!, -1))).layers.some(
              hasNews
            )
          ).toBe(false)
        }
      ),
      { numRuns: RUNS, seed: 10, endOnFailure: true }
    )
  },
  RUNS * 30_000
)

it(
  'gives the same data whichever device merges, in whichever order, when the same versions are preferred',
  async () => {
    const valueSteps = step.map(({ kind, ...rest }) => ({
      ...rest,
      kind: [0, 1, 2, 3][kind] ?? 7
    }))
    // A preference that does not depend on who holds which version: the edit over the delete, then the greater value.
    const preferring = ({ layers }: PreparedMerge) => ({
      picks: Object.fromEntries(
        layers
          .flatMap(({ conflicts }) => conflicts)
          .map(conflict => {
            const rank = (side: 'mine' | 'theirs'): string => {
              if (conflict.kind !== 'feature')
                throw new Error('Only features collide here')
              const feature = conflict[side].value
              return feature
                ? JSON.stringify([
                    conflict.slot === 'geom'
                      ? feature.geometry
                      : feature.props[conflict.slot]
                  ])
                : ''
            }
            return [
              conflict.id,
              rank('mine') > rank('theirs')
                ? ('mine' as const)
                : ('theirs' as const)
            ]
          })
      )
    })

    await fc.assert(
      fc.asyncProperty(
        fc.array(valueSteps, { minLength: 12, maxLength: 20 }),
        async steps => {
          const devices = await threeDevices()
          // Deleting a feature after editing it would make one question of two, whose answer depends on the order.
          const deletes = steps.filter(({ kind }) => kind === 2).slice(0, 1)
          for (const event of deletes)
            await edit(devices[event.device]!, event, 0)
          for (const [index, event] of steps.entries())
            if (event.kind !== 2)
              await edit(devices[event.device]!, event, index)
          const packages = []
          for (const device of devices) packages.push(await send(device))

          for (const [index, device] of devices.entries()) {
            for (const offset of [1, 2])
              await merge(device, packages[(index + offset) % 3]!, preferring)
            expect(await stateOf(device)).toEqual(await stateOf(devices[0]!))
          }
        }
      ),
      { numRuns: Math.ceil(RUNS / 2), seed: 11, endOnFailure: true }
    )
  },
  RUNS * 30_000
)
