import type {
  FieldPlan,
  LayerPlan,
  TablePlan
} from '/app/domain/collecting/models/Template'
import { parseChoiceList } from '/app/domain/collecting/services/choices'
import type { en } from '/locales/en'
import { t } from '/locales/translate'

type Words = (typeof en)['collecting']['templates']

const field = (
  name: keyof Words['fields'],
  widget: FieldPlan['widget'],
  rules: Partial<FieldPlan> = {}
): FieldPlan => ({
  name: t(`collecting.templates.fields.${name}`),
  widget,
  ...rules
})

const choice = (
  name: keyof Words['choices'],
  rules: Partial<FieldPlan> = {}
): FieldPlan =>
  field(name, 'choice', {
    choices: parseChoiceList(t(`collecting.templates.choices.${name}`)),
    ...rules
  })

const notes = (): FieldPlan => field('notes', 'longText')
const numbered = (): FieldPlan =>
  field('number', 'integer', { min: 0, defaultKind: 'next' })
const collector = (): FieldPlan =>
  field('collector', 'text', { defaultKind: 'collector' })

/** What a new child table starts with. */
export const visitsPlan = (name: string): TablePlan => ({
  name,
  fields: [
    field('day', 'day', { defaultKind: 'now', required: true }),
    choice('condition'),
    notes(),
    collector()
  ]
})

export const TEMPLATE_NAMES = [
  'blank',
  'notes',
  'trees',
  'wildlife',
  'assets',
  'paths',
  'plots'
] as const
export type TemplateName = (typeof TEMPLATE_NAMES)[number]

const TEMPLATES: Record<TemplateName, () => Omit<LayerPlan, 'name'>> = {
  blank: () => ({ geometryFamily: 'point', fields: [] }),
  notes: () => ({
    geometryFamily: 'point',
    fields: [field('name', 'text'), notes()]
  }),
  trees: () => ({
    geometryFamily: 'point',
    fields: [
      numbered(),
      field('species', 'text', { defaultKind: 'last' }),
      field('diameter', 'number', { min: 0, max: 1500 }),
      field('height', 'number', { min: 0, max: 130 }),
      choice('condition'),
      notes()
    ],
    visits: visitsPlan(t('collecting.templates.inspections'))
  }),
  wildlife: () => ({
    geometryFamily: 'point',
    fields: [
      field('species', 'text', { required: true }),
      field('count', 'integer', {
        min: 0,
        defaultKind: 'value',
        defaultValue: 1
      }),
      choice('evidence', { widget: 'multiChoice' }),
      field('time', 'dateTime', { defaultKind: 'now' }),
      notes(),
      collector()
    ]
  }),
  assets: () => {
    const needsRepair = field('needsRepair', 'switch')
    return {
      geometryFamily: 'point',
      fields: [
        numbered(),
        choice('asset', { defaultKind: 'last' }),
        choice('condition'),
        needsRepair,
        field('repair', 'longText', {
          required: true,
          showIf: { fieldId: needsRepair.name, operator: 'is', value: true }
        })
      ],
      visits: visitsPlan(t('collecting.templates.inspections'))
    }
  },
  paths: () => ({
    geometryFamily: 'line',
    fields: [
      field('name', 'text'),
      choice('surface'),
      field('width', 'number', { min: 0 }),
      notes()
    ]
  }),
  plots: () => ({
    geometryFamily: 'polygon',
    fields: [
      numbered(),
      choice('cover'),
      field('day', 'day', { defaultKind: 'now' }),
      notes()
    ]
  })
}

export const templatePlan = (template: TemplateName): LayerPlan => ({
  name: template === 'blank' ? '' : t(`collecting.templates.names.${template}`),
  ...TEMPLATES[template]()
})
