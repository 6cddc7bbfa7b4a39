import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { ValueRange } from '/app/domain/tools/models/Param'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { NumberField } from '/ui/NumberField'
import { Section } from '/ui/Section'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

export type TypedRange = Record<keyof ValueRange, number | null>

interface RangesFieldProps {
  label: string
  error: string | undefined
  ranges: TypedRange[]
  onChange: (ranges: TypedRange[]) => void
}

const PARTS = ['from', 'to', 'value'] as const

const following = (last: TypedRange | undefined): TypedRange => ({
  from: last?.to ?? null,
  to: null,
  value: (last?.value ?? 0) + 1
})

export const RangesField = ({
  label,
  error,
  ranges,
  onChange
}: RangesFieldProps): ReactElement => (
  <Section title={label}>
    <Stack>
      {ranges.map((range, index) => (
        // A removal shifts the rows, and what was being typed must not follow.
        <Row key={`${index} of ${ranges.length}`}>
          {PARTS.map(part => (
            <Stack key={part} grow>
              <NumberField
                label={t(`tools.form.range.${part}`)}
                value={range[part]}
                onChange={number =>
                  onChange(
                    ranges.map(each =>
                      each === range ? { ...each, [part]: number } : each
                    )
                  )
                }
              />
            </Stack>
          ))}
          <IconButton
            icon={Trash}
            label={t('tools.form.removeRange', { number: index + 1 })}
            disabled={ranges.length === 1}
            onPress={() => onChange(ranges.filter(each => each !== range))}
          />
        </Row>
      ))}
      <Text variant="small" color={error ? 'error' : 'textSecondary'}>
        {error ?? t('tools.form.rangesHint')}
      </Text>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('tools.form.addRange')}
        onPress={() => onChange([...ranges, following(ranges.at(-1))])}
      />
    </Stack>
  </Section>
)
