import { memo, type ReactElement } from 'react'

import type { Entries, Entry } from '/app/domain/collecting/models/Answer'
import { checkForm } from '/app/domain/collecting/services/checkForm'
import type { FormSource } from '/app/domain/collecting/services/layerForm'
import { visibleItems } from '/app/domain/collecting/services/visibility'
import type { Props } from '/app/domain/features/models/Feature'
import { messageText } from '/locales/translate'
import { Text } from '/ui/Text'
import { useFirstThenAll } from '/ui/useFirstThenAll'

import { FormQuestion } from './FormQuestion'
import type { FormScroll } from './useFormScroll'

interface FormItemsProps {
  source: FormSource
  entries: Entries
  stored?: Props
  /** Otherwise a field shows its error only once it has been left. */
  showsAllErrors: boolean
  onChange: (fieldId: string, entry: Entry) => void
  register?: FormScroll['register']
}

const Items = ({
  source,
  entries,
  stored,
  showsAllErrors,
  onChange,
  register
}: FormItemsProps): ReactElement => {
  const shown = { ...stored, ...entries }
  const { errors } = checkForm(source, entries, stored)
  const fields = new Map(source.fields.map(field => [field.id, field]))
  const items = useFirstThenAll(visibleItems(source, shown))

  return (
    <>
      {items.map(item => {
        if (item.kind === 'section') {
          return (
            <Text key={item.id} role="heading" aria-level={2} variant="strong">
              {item.label}
            </Text>
          )
        }
        const { fieldId: id } = item
        const field = fields.get(id)
        const error = errors[id]
        return (
          field && (
            <FormQuestion
              key={id}
              field={field}
              question={item}
              entry={shown[id] ?? null}
              error={error ? messageText(error) : null}
              showsError={showsAllErrors}
              onChange={onChange}
              register={register}
            />
          )
        )
      })}
    </>
  )
}

/** Memoized, since the position above it changes every second. */
export const FormItems = memo(Items)
