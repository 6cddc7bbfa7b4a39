import { formSchema } from '/app/domain/collecting/models/Form'
import type { FeatureValues } from '/app/domain/features/models/Feature'
import { commitEdits } from '/app/domain/features/services'
import {
  createFeatureLayer,
  markSent,
  type NewFeatureLayer,
  readFeatureLayer
} from '/app/domain/layers/services'
import { createProject, updateProject } from '/app/domain/projects/services'
import { styleSchema } from '/app/domain/styling/models/Style'
import { t } from '/locales/translate'

import { PARK_EXTENT, PLOTS, TRAIL, TREES } from './parkShapes'

type SampleLayer = NewFeatureLayer & { features: FeatureValues[] }

const words = (key: 'species' | 'conditions'): string[] =>
  t(`projects.sample.${key}`).split(', ')

const plots = (): SampleLayer => ({
  name: t('projects.sample.plots'),
  geometryFamily: 'polygon',
  fields: [{ id: 'f1', name: t('projects.sample.name'), type: 'string' }],
  style: styleSchema.parse({
    color: '#7cb518',
    outlineColor: '#4c7a0b',
    outlineWidth: 1.5,
    fillOpacity: 0.25,
    labelField: 'f1'
  }),
  features: (Object.keys(PLOTS) as (keyof typeof PLOTS)[]).map(plot => ({
    geometry: { type: 'Polygon', coordinates: PLOTS[plot] },
    props: { f1: t(`projects.sample.${plot}`) }
  }))
})

const trails = (): SampleLayer => ({
  name: t('projects.sample.trails'),
  geometryFamily: 'line',
  fields: [{ id: 'f1', name: t('projects.sample.name'), type: 'string' }],
  style: styleSchema.parse({ color: '#a8733f', dash: 'dashed' }),
  features: [
    {
      geometry: { type: 'LineString', coordinates: TRAIL },
      props: { f1: t('projects.sample.trail') }
    }
  ]
})

const trees = (): SampleLayer => {
  const species = words('species')
  const conditions = words('conditions')
  const colors = ['#11916a', '#f4a300', '#d7263d']
  return {
    name: t('projects.sample.trees'),
    geometryFamily: 'point',
    fields: [
      { id: 'f1', name: t('projects.sample.speciesField'), type: 'string' },
      { id: 'f2', name: t('projects.sample.conditionField'), type: 'string' },
      { id: 'f3', name: t('projects.sample.heightField'), type: 'number' }
    ],
    form: formSchema.parse({
      items: [
        {
          fieldId: 'f1',
          widget: 'choice',
          choices: species,
          defaultKind: 'last'
        },
        {
          fieldId: 'f2',
          widget: 'choice',
          choices: conditions,
          defaultKind: 'value',
          defaultValue: conditions[0]
        },
        { fieldId: 'f3', widget: 'number', min: 0, max: 120 }
      ]
    }),
    style: styleSchema.parse({
      renderer: 'categorized',
      field: 'f2',
      rampName: 'bold',
      size: 13,
      outlineWidth: 1.5,
      categories: conditions.map((value, index) => ({
        value,
        label: value,
        color: colors[index],
        visible: true
      }))
    }),
    features: TREES.map((coordinates, index) => ({
      geometry: { type: 'Point', coordinates },
      props: {
        f1: species[(index * 7) % species.length] ?? null,
        f2: conditions[index % 9 === 4 ? 2 : index % 4 === 1 ? 1 : 0] ?? null,
        f3: 4 + ((index * 37) % 45) / 2
      }
    }))
  }
}

/** A small made-up survey, built by the same calls as a real one. Gives the project's id. */
export const createSampleProject = async (): Promise<string> => {
  const { id } = await createProject(t('projects.sample.title'))
  for (const { features, ...definition } of [plots(), trails(), trees()]) {
    const layer = await createFeatureLayer(id, definition)
    await commitEdits(
      layer,
      features.map(values => ({ action: 'create', values })),
      { label: { key: 'projects.sample.added' } }
    )
    // It is nobody's work, so there is nothing to back up.
    await markSent(layer, (await readFeatureLayer(id, layer.id)).table.revision)
  }
  const [west, south, east, north] = PARK_EXTENT
  await updateProject(id, {
    camera: {
      lon: (west + east) / 2,
      lat: south + (north - south) * 0.35,
      zoom: 16.1,
      pitch: 0,
      bearing: 0
    }
  })
  return id
}
