import {
  type Form,
  formSchema,
  questionSchema
} from '/app/domain/collecting/models/Form'
import type {
  LayerPlan,
  TablePlan
} from '/app/domain/collecting/models/Template'
import { rememberLayer } from '/app/domain/collecting/services/collectLayers'
import { TYPE_BY_WIDGET } from '/app/domain/collecting/services/widgets'
import { newFieldId } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { createFeatureLayer, listLayers } from '/app/domain/layers/services'
import { styleForNewLayer } from '/app/domain/styling/services'
import type { FieldDefinition } from '/geo/fields'
import type { Crs } from '/geo/types'

const tableOf = ({
  name,
  fields: plans
}: TablePlan): { name: string; fields: FieldDefinition[]; form: Form } => {
  const planned = plans.map(plan => ({ ...plan, id: newFieldId() }))
  const items = planned.map(({ id, showIf, ...rules }) => {
    const other = planned.find(plan => plan.name === showIf?.fieldId)
    return questionSchema.parse({
      ...rules,
      fieldId: id,
      showIf: other ? { ...showIf, fieldId: other.id } : null
    })
  })
  const fields = planned.map(plan => ({
    id: plan.id,
    name: plan.name,
    type: TYPE_BY_WIDGET[plan.widget]
  }))
  return { name, fields, form: formSchema.parse({ items }) }
}

export const createChildTable = (
  parent: FeatureLayer,
  plan: TablePlan
): Promise<FeatureLayer> =>
  createFeatureLayer(parent.projectId, {
    ...tableOf(plan),
    geometryFamily: 'none',
    parentLayerId: parent.id
  })

export const createPlannedLayer = async (
  projectId: string,
  plan: LayerPlan,
  space: { crs?: Crs; hasZ?: boolean } = {}
): Promise<FeatureLayer> => {
  const { geometryFamily, visits } = plan
  const table = tableOf(plan)
  const others = await listLayers(projectId)
  const layer = await createFeatureLayer(projectId, {
    ...table,
    ...space,
    geometryFamily,
    style: styleForNewLayer(geometryFamily, others, table.fields)
  })
  if (visits) await createChildTable(layer, visits)
  rememberLayer(layer)
  return layer
}
