import type { ReactElement } from 'react'

import { useSettings } from '/app/view/data'
import type { UnitSystem } from '/geo/measure'
import type { FieldProps } from '/ui/FieldFrame'
import { NumberField } from '/ui/NumberField'
import { Text } from '/ui/Text'

export const SHORT_UNITS: Record<
  UnitSystem,
  { symbol: string; metres: number }
> = {
  metric: { symbol: 'm', metres: 1 },
  imperial: { symbol: 'ft', metres: 0.3048 }
}

interface LengthFieldProps extends FieldProps {
  metres: number | null
  onChange: (metres: number | null) => void
  autoFocus?: boolean
}

/** A length of zero or more, typed in the user's units. */
export const LengthField = ({
  metres,
  onChange,
  ...field
}: LengthFieldProps): ReactElement => {
  const unit = SHORT_UNITS[useSettings().units]
  return (
    <NumberField
      {...field}
      min={0}
      value={metres === null ? null : Number((metres / unit.metres).toFixed(3))}
      onChange={value => onChange(value === null ? null : value * unit.metres)}
      trailing={<Text color="textSecondary">{`${unit.symbol}  `}</Text>}
    />
  )
}
