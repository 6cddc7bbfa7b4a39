import { resolveCrs } from '/geo/crs/resolve'
import { boundingBox } from '/geo/geometry/positions'
import { DXF, dxfOf } from '/tests/formatExamples'
import { importError, importTestFiles } from '/tests/importing'

const inMetres = async () => ({ crs: await resolveCrs(3857) })

it('asks for its CRS', async () => {
  expect(await importError({ 'a.dxf': DXF })).toMatch(
    /a.dxf does not say which coordinate system/
  )
})

it('draws curves, blocks, mirrored arcs, hatches and text of the model space', async () => {
  const [layer] = await importTestFiles({ 'a.dxf': DXF }, await inMetres())
  const { features, warnings } = layer!
  const boxes = features.map(({ geometry }) =>
    boundingBox(geometry!)!.map(edge => Math.round(edge * 100) / 100 + 0)
  )
  expect(boxes).toEqual([
    [0, -1, 2, 0],
    [10, 10, 10, 12],
    [10, 10, 10, 10],
    [-6, 0, -5, 1],
    [0, 0, 9, 9],
    [0, 0, 2, 1],
    [1, 1, 1, 1]
  ])
  expect(features[0]).toMatchObject({
    values: { Layer: 'Contours' },
    geometry: { coordinates: expect.arrayContaining([[0, 0, 120]]) }
  })
  expect(features[2]!.values).toMatchObject({ Text: 'T17', Block: 'tree' })
  expect(features[4]!.geometry).toMatchObject({
    type: 'Polygon',
    coordinates: { length: 2 }
  })
  expect(features[6]!.values.Text).toBe('45°\nHöhe')
  expect(warnings).toMatchObject([{ values: { types: '3DSOLID' } }])
})

it.each([
  dxfOf('0 INSERT 2 A', '0 BLOCK 2 A 0 INSERT 2 A 0 ENDBLK'),
  dxfOf('0 INSERT 2 A 70 30000 71 30000', '0 BLOCK 2 A 0 ENDBLK')
])('refuses a block that never ends (%#)', async text => {
  expect(await importError({ 'a.dxf': text }, await inMetres())).toMatch(
    /contains itself/
  )
})
