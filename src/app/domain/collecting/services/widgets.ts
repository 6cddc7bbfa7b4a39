import type { DefaultKind, Widget } from '/app/domain/collecting/models/Form'
import type { FieldType } from '/geo/fields'

/** The widgets that can hold each type. The first is used until someone designs the form. */
export const WIDGETS_BY_TYPE: Record<FieldType, [Widget, ...Widget[]]> = {
  string: ['text', 'longText', 'choice', 'multiChoice', 'readOnly'],
  number: ['number', 'choice', 'readOnly'],
  integer: ['integer', 'choice', 'readOnly'],
  boolean: ['switch', 'readOnly'],
  date: ['day', 'readOnly'],
  datetime: ['dateTime', 'readOnly'],
  json: ['longText', 'readOnly'],
  binary: ['readOnly']
}

/** The type of a new field that is made for a widget. */
export const TYPE_BY_WIDGET: Record<Widget, FieldType> = {
  text: 'string',
  longText: 'string',
  number: 'number',
  integer: 'integer',
  switch: 'boolean',
  day: 'date',
  dateTime: 'datetime',
  choice: 'string',
  multiChoice: 'string',
  readOnly: 'string'
}

export const DEFAULTS_BY_TYPE: Record<FieldType, DefaultKind[]> = {
  string: ['none', 'value', 'last', 'next', 'collector'],
  number: ['none', 'value', 'last', 'next'],
  integer: ['none', 'value', 'last', 'next'],
  boolean: ['none', 'value', 'last'],
  date: ['none', 'now', 'value', 'last'],
  datetime: ['none', 'now', 'value', 'last'],
  json: ['none', 'value', 'last'],
  binary: ['none']
}

export const hasChoices = (widget: Widget): boolean =>
  widget === 'choice' || widget === 'multiChoice'

export const hasRange = (widget: Widget): boolean =>
  widget === 'number' || widget === 'integer'

export const hasPattern = (widget: Widget): boolean =>
  widget === 'text' || widget === 'longText'
