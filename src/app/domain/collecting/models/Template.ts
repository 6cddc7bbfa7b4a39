import type { Condition, Question } from './Form'

/** A field to create, with its question. A condition names another plan by its `name`. */
export interface FieldPlan extends Partial<
  Omit<Question, 'kind' | 'fieldId' | 'widget' | 'showIf'>
> {
  name: string
  widget: Question['widget']
  showIf?: Condition
}

export interface TablePlan {
  name: string
  fields: FieldPlan[]
}

/** A layer to create on the device. */
export interface LayerPlan extends TablePlan {
  geometryFamily: 'point' | 'line' | 'polygon'
  /** A child table, for repeat visits. */
  visits?: TablePlan
}
