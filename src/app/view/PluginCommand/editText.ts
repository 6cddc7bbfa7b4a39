import type {
  DescribedEdit,
  Difference
} from '/app/domain/plugins/services/describeEdits'
import { valueText } from '/app/view/Table/valueText'
import { countPositions } from '/geo/geometry/paths'
import { boundingBox } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'
import { t } from '/locales/translate'

const shapeText = (geometry: Geometry | null): string => {
  const box = geometry && boundingBox(geometry)
  if (!box) return t('common.none')
  const count = countPositions(geometry)
  const place = [box[1] + box[3], box[0] + box[2]]
    .map(sum => (sum / 2).toFixed(6))
    .join(', ')
  return t('plugins.edits.shapeAround', { count, place })
}

const lineOf = <Value>(
  name: string,
  { before, after }: Difference<Value>,
  textOf: (value: Value) => string
): string =>
  before === undefined
    ? t('plugins.edits.value', { name, after: textOf(after) })
    : t('plugins.edits.change', {
        name,
        before: textOf(before),
        after: textOf(after)
      })

/** Which feature it is, then a line for each thing that changes. */
export const editText = ({ summary, values, shape }: DescribedEdit): string =>
  [
    summary,
    ...values.map(({ field, ...difference }) =>
      lineOf(field.name, difference, value => valueText(field.type, value))
    ),
    shape && lineOf(t('plugins.edits.shape'), shape, shapeText)
  ]
    .filter(Boolean)
    .join('\n')
