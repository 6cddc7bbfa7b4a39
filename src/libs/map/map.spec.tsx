import { existsSync, statSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import {
  type FilterSpecification,
  validateStyleMin
} from '@maplibre/maplibre-gl-style-spec'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { createRef } from 'react'
import { Dimensions } from 'react-native'

import { MARKERS } from '/app/domain/styling/models/Style'
import sprite from '/assets/map/sprite.json'
import { mapContract, type MapHarness, START } from '/tests/contracts/map'
import { nativeMap } from '/tests/nativeMap'

import { MapView } from '.'
import type { MapController, MapSource, MapViewProps } from './types'

const PATIENCE = { timeout: 20_000 }

const newHarness = (): MapHarness => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 }
  })
  const ref = createRef<MapController>()
  const onSettle = jest.fn()
  return {
    show: async (props: Partial<MapViewProps>) => {
      const view = (
        <MapView
          ref={ref}
          initialCamera={START}
          basemap="none"
          scheme="light"
          sources={[]}
          onSettle={onSettle}
          {...props}
        />
      )
      if (ref.current) screen.rerender(view)
      else render(view)
      await waitFor(() => expect(onSettle).toHaveBeenCalled(), PATIENCE)
      return ref.current!
    },
    move: async move => {
      act(() => move(ref.current!))
      return onSettle.mock.lastCall[0]
    }
  }
}

it.each(Object.entries(mapContract))('%s', async (_, { observe, expected }) => {
  expect(await observe(newHarness())).toEqual(expected)
})

it('draws the world from files on the phone, with a file for every script and an image for every marker', async () => {
  await newHarness().show({ basemap: 'world', scheme: 'dark' })
  const style = JSON.parse(nativeMap.props().mapStyle)
  const [{ id, type, url }] = nativeMap.sources() as [Record<string, string>]
  const glyphs = (range: string): string =>
    fileURLToPath(
      style.glyphs
        .replace('{fontstack}', 'Inter-Bold')
        .replace('{range}', range)
    )

  expect(existsSync(fileURLToPath(url!.replace('pmtiles://', '')))).toBe(true)
  expect(existsSync(fileURLToPath(`${style.sprite}@2x.png`))).toBe(true)
  expect(statSync(glyphs('768-1023')).size).toBeGreaterThan(10_000)
  expect(statSync(glyphs('12288-12543')).size).toBe(0)
  expect(Object.keys(sprite)).toEqual(
    expect.arrayContaining(MARKERS.map(name => `marker-${name}`))
  )

  const layers = nativeMap
    .layers()
    .map(({ afterId, source, ...layer }) =>
      source ? { ...layer, source } : layer
    )
  expect(
    validateStyleMin({ ...style, layers, sources: { [id!]: { type, url } } })
  ).toEqual([])
})

it('draws labels over the shapes of higher sources', async () => {
  const source = (id: string): MapSource => ({
    id,
    data: {
      type: 'geojson',
      features: { type: 'FeatureCollection', features: [] }
    },
    layers: [
      { id: `${id}-fill`, type: 'fill' },
      { id: `${id}-label`, type: 'symbol', metadata: { isLabel: true } }
    ]
  })
  await newHarness().show({ sources: [source('low'), source('high')] })
  expect(
    nativeMap
      .layers()
      .filter(layer => layer.source)
      .map(({ id }) => id.split('@')[0])
  ).toEqual(['low-fill', 'high-fill', 'low-label', 'high-label'])
})

it('keeps an archive through a change of colour, and shows it until its replacement has drawn', async () => {
  const archive = (path: string, color: string): MapSource[] => [
    {
      id: 'trees',
      data: { type: 'archive', path, content: 'vector' },
      layers: [
        {
          id: 'fill',
          type: 'fill',
          'source-layer': 'features',
          paint: { 'fill-color': color }
        }
      ]
    }
  ]
  const mounted = (): string[] =>
    nativeMap.sources().map(({ url }) => url.split('/').pop())
  const { show } = newHarness()
  await show({ sources: archive('a.pmtiles', '#ff0000') })
  const [{ id }] = nativeMap.sources() as [{ id: string }]

  await show({ sources: archive('a.pmtiles', '#0000ff') })
  expect(nativeMap.sources()).toMatchObject([{ id }])
  expect(nativeMap.layers().find(({ type }) => type === 'fill')!.paint).toEqual(
    { 'fill-color': '#0000ff' }
  )

  const shown = show({ sources: archive('b.pmtiles', '#0000ff') })
  expect(mounted()).toEqual(['a.pmtiles', 'b.pmtiles'])
  await shown
  await waitFor(() => expect(mounted()).toEqual(['b.pmtiles']), PATIENCE)
})

it('tells decimals, large numbers and lists of ids apart, though Android rounds to floats', async () => {
  const values = [0.1, 0.10000000001, 16_777_217, 16_777_216, 7]
  const features = values.map((value, index): GeoJSON.Feature => ({
    type: 'Feature',
    ...(index > 0 && { id: index }),
    properties: { value },
    geometry: { type: 'Point', coordinates: [START.lon, START.lat] }
  }))
  const { show } = newHarness()
  const found = async (filter: FilterSpecification) => {
    const map = await show({
      sources: [
        {
          id: 'plots',
          data: {
            type: 'geojson',
            features: { type: 'FeatureCollection', features }
          },
          layers: [
            {
              id: 'dots',
              type: 'circle',
              filter,
              paint: { 'circle-blur': undefined }
            }
          ]
        }
      ]
    })
    return (await map.featuresAt([195, 422], 10, ['dots'])).map(({ id }) => id)
  }

  expect(await found(['==', ['get', 'value'], 0.1])).toEqual([undefined])
  expect(await found(['<', ['get', 'value'], 0.10000000001])).toEqual([
    undefined
  ])
  expect(await found(['match', ['id'], [1, 4], true, false])).toEqual([4, 1])
  expect(
    await found(['match', ['get', 'value'], [7, 16_777_217], true, false])
  ).toEqual([4, 2])
})
