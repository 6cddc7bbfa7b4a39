import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, useState } from 'react'

import { PickerField } from '/ui/Select/PickerField'
import { Stack } from '/ui/Stack'

import { ColorDot, ColorPicker } from './ColorPicker'

interface ColorFieldProps {
  label: string
  value: string
  onChange: (color: string) => void
}

/** Opens in place, not in a dialog, so that what it colours stays in view. */
export const ColorField = ({
  label,
  value,
  onChange
}: ColorFieldProps): ReactElement => {
  const [open, setOpen] = useState(false)
  return (
    <Stack gap="s">
      <PickerField
        label={label}
        text={value}
        leading={<ColorDot color={value} />}
        icon={open ? ChevronUp : undefined}
        onPress={() => setOpen(!open)}
      />
      {open && <ColorPicker value={value} onChange={onChange} />}
    </Stack>
  )
}
