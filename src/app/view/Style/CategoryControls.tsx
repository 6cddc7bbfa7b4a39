import type { ReactElement } from 'react'

import {
  FIRST_CATEGORIES,
  MAX_CATEGORIES,
  withValues
} from '/app/domain/styling/services/classify'
import { readValueCounts } from '/app/domain/styling/services/fieldValues'
import {
  changeRule,
  type SymbolRule
} from '/app/domain/styling/services/symbolRules'
import { useLayerQuery } from '/app/view/data'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { TextField } from '/ui/TextField'

import { ClassList } from './ClassList'
import { type EditorProps, FieldChoice } from './controls'
import { RampChoice } from './RampChoice'

export const CategoryControls = ({ editor }: EditorProps): ReactElement => {
  const { layer, style, set } = editor
  const field = layer.table.fields.find(({ id }) => id === style.field)
  const query = useLayerQuery(layer, ['valueCounts', field?.id], async () =>
    field ? readValueCounts(layer, field) : null
  )
  if (!field) return <FieldChoice editor={editor} />

  const tally = query.isPlaceholderData ? null : query.data
  const listed = new Set(style.categories.map(({ value }) => value))
  const unlisted = tally?.values.filter(({ value }) => !listed.has(value)) ?? []
  const countOf = (key: SymbolRule['key']): number | undefined => {
    if (!tally) return undefined
    if (key === 'missing') return layer.table.featureCount - tally.filled
    if (typeof key === 'number')
      return (
        tally.values.find(({ value }) => value === style.categories[key]?.value)
          ?.count ?? (tally.complete ? 0 : undefined)
      )
    return tally.values.reduce(
      (rest, { value, count }) => rest - (listed.has(value) ? count : 0),
      tally.filled
    )
  }

  return (
    <>
      <FieldChoice editor={editor} />
      <RampChoice editor={editor} />
      <ClassList
        editor={editor}
        countOf={countOf}
        renderDetails={index => (
          <TextField
            label={t('styling.categoryLabel')}
            value={style.categories[index]?.label}
            onChangeText={label =>
              set(changeRule(style, index, { label }), `label-${index}`)
            }
          />
        )}
      />
      {unlisted.length > 0 && listed.size < MAX_CATEGORIES && (
        <Button
          variant="secondary"
          label={t('styling.moreCategories')}
          onPress={() =>
            set(
              withValues(
                style,
                field,
                unlisted.slice(0, FIRST_CATEGORIES).map(({ value }) => value)
              ),
              `more-${listed.size}`
            )
          }
        />
      )}
    </>
  )
}
