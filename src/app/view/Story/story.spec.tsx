import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'

import { act, screen, waitFor } from '@testing-library/react-native'

import { fromApp, PATIENCE, press, renderApp, see, type } from '/tests/app'
import { device } from '/tests/device'
import { openFromMenu, openSurvey, survey } from '/tests/fieldwork'
import { nativeMap } from '/tests/nativeMap'
import { phone } from '/tests/phone'
import type { PageDocument } from '/viewer/standalone/document'

const VIEWS = { Coast: 10, Plain: 11, Ridge: 12 }
const HOME = 20

const panTo = (lon: number) =>
  act(async () => nativeMap.pan({ center: [lon, 50], zoom: 9 }))
const eventually = (check: () => void) => waitFor(check, PATIENCE)
const lonsOf = (easing: string) =>
  nativeMap
    .moves()
    .flatMap(move =>
      move.easing === easing ? Number(move.center[0].toFixed(6)) : []
    )

const partOf = (html: string, name: string) =>
  JSON.parse(
    gunzipSync(
      Buffer.from(
        html.split(`data-part="${name}">`)[1]!.split('<')[0]!,
        'base64'
      )
    ).toString()
  )

it('writes a story and a tour on a phone, plays them, and shares them as one file', async () => {
  execFileSync(process.execPath, [
    'scripts/buildStandalonePage.mjs',
    path.join(phone.folder('bundle'), 'standalone.html')
  ])
  await renderApp()
  const { add, addTrees, newSurvey, point, SPECIES, TAG } = survey()
  const trees = await newSurvey()
  const { projectId } = trees
  const stumps = await addTrees(projectId, { name: 'Stumps' })
  await add(trees, {
    geometry: point(10, 50),
    props: { [SPECIES]: 'Ölweide', [TAG]: '9007199254740993' }
  })
  const layers = fromApp('/app/domain/layers/services')
  const slides = () =>
    fromApp('/app/domain/stories/services/slides').slideStore.list(projectId)
  await openSurvey()

  await openFromMenu('Story')
  for (const [index, title] of (
    ['Coast', 'Ridge', 'Plain'] as const
  ).entries()) {
    await see(index === 0 ? 'No slides yet' : String(index))
    await eventually(() => expect(nativeMap.features(trees.id)).not.toEqual([]))
    await panTo(title === 'Ridge' ? HOME : VIEWS[title])
    await press('Add slide')
    await see('New Slide')
    if (title === 'Ridge') await panTo(VIEWS[title])
    await press('Save')
    await see('This is needed')
    await type('Title', title)
    if (title === 'Plain') await press('Trees', 'switch')
    await press('Save')
  }
  await press('More for Plain')
  await press('Move up')
  await eventually(() =>
    expect(
      screen
        .getAllByText(/^(Coast|Plain|Ridge)$/)
        .map(text => text.props.children)
    ).toEqual(Object.keys(VIEWS))
  )

  await panTo(HOME)
  await press('Play')
  await see('Slide 1 of 3')
  await act(async () => nativeMap.tap([10, 50]))
  await see('9007199254740993')
  await press('Back to the story')
  await press('Next')
  await eventually(() => expect(nativeMap.features(trees.id)).toEqual([]))
  // Were the app to die now, it would open as it was before the story.
  expect((await layers.readLayer(projectId, trees.id)).visible).toBe(true)
  expect(
    (await fromApp('/app/domain/projects/services').readProject(projectId))
      .camera.lon
  ).toBe(HOME)
  await press('Next')
  await press('Finish')
  expect(lonsOf('fly')).toEqual(Object.values(VIEWS))
  expect(nativeMap.view().center).toEqual([HOME, 50])
  await press('Close')

  await openFromMenu('Tour')
  await press('Record')
  await see(/^Recording/)
  await panTo(21)
  await press('Stop')
  await panTo(HOME)
  await press(/^Tour 1/)
  await eventually(() => expect(lonsOf('linear').at(-1)).toBe(21))
  await press('More for Tour 1')
  expect(nativeMap.view().center).toEqual([HOME, 50])
  await press('Set duration')
  await type('Duration in seconds', '0')
  await press('Save')
  await see(/from 1 to 3600/)
  await type('Duration in seconds', '2,5')
  await press('Save')
  await see('2.5 s')
  await press('More for Tour 1')
  await press('Rename')
  await type('Name', 'Flyover')
  await press('Save')
  await see('Flyover')
  await press('Close')

  await layers.removeLayer(stumps)
  expect((await slides()).map((slide: any) => slide.visibleLayerIds)).toEqual([
    [trees.id],
    [],
    [trees.id]
  ])

  const notes = await addTrees(projectId, { name: 'Notes' })
  await add(notes, { geometry: point(10, 50), props: { [SPECIES]: 'Oak' } })
  const { nativePath, vacateNativePath } = fromApp('/libs/files/nativePath')
  const scan = await vacateNativePath(
    `projects/${projectId}/files/scan.pmtiles`
  )
  writeFileSync(scan, '')
  truncateSync(scan, 120e6)
  await fromApp('/app/domain/sources/services/addTileLayer').addTileLayer(
    projectId,
    'Scan',
    {
      ...notes.source,
      id: '5f0c2f0e-9d55-4c56-8f0e-0d6f5a3b7c11',
      type: 'pmtiles',
      cachedPath: 'files/scan.pmtiles',
      tiles: {
        content: 'raster',
        template: null,
        tileSize: 256,
        minZoom: 0,
        maxZoom: 5,
        bounds: null,
        attribution: '',
        vectorLayers: []
      }
    }
  )
  await layers.updateLayer(notes, { visible: false })
  await openFromMenu('Export')
  await press(/^Export as HTML/)
  await press('Export HTML')
  await see(/the limit is 50 MB\. Largest layers: Scan \(\d+ MB\), Trees/)
  expect(device.shared).toEqual([])

  await press('Scan', 'switch')
  await press('Export HTML')
  await see(/^Exported Survey\.html/)
  const html = readFileSync(device.shared[0]!, 'utf8')
  const page: PageDocument = partOf(html, 'document')
  expect(page.layers.map(({ name }) => name)).toEqual(['Trees'])
  expect(page.slides.map(({ title }) => title)).toEqual(Object.keys(VIEWS))
  expect(page.tours).toMatchObject([{ name: 'Flyover', durationMs: 2500 }])
  expect(page.language?.texts.slideOf).toBe('Slide {{number}} of {{total}}')
  expect(partOf(html, trees.id).features).toMatchObject([
    {
      geometry: point(10, 50),
      properties: { [SPECIES]: 'Ölweide', [TAG]: '9007199254740993' }
    }
  ])
  expect(
    readdirSync(nativePath('staging'), {
      recursive: true
    })
  ).toEqual([])

  await press('Back')
  await press('Back')
  await openFromMenu('Tour')
  await press('More for Flyover')
  await press('Delete')
  await see('Delete “Flyover”?')
  await press('Delete')
  await see('No tours yet')
  await press('Close')
  await openFromMenu('Story')
  await press('More for Plain')
  await press('Delete')
  await see('Delete “Plain”?')
  await press('Delete')
  await eventually(() => expect(screen.queryByText('Plain')).toBeNull())
  expect(await slides()).toMatchObject([{ title: 'Coast' }, { title: 'Ridge' }])
})
