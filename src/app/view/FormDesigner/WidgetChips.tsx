import Calendar from 'lucide-react-native/icons/calendar'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Hash from 'lucide-react-native/icons/hash'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Lock from 'lucide-react-native/icons/lock'
import Ruler from 'lucide-react-native/icons/ruler'
import Paragraph from 'lucide-react-native/icons/text-align-start'
import ToggleRight from 'lucide-react-native/icons/toggle-right'
import Type from 'lucide-react-native/icons/type'
import type { ReactElement } from 'react'

import type { Widget } from '/app/domain/collecting/models/Form'
import { ChipGroup } from '/app/view/FieldInput/ChipGroup'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import type { Glyph } from '/ui/Icon'

export const WIDGET_ICONS: Record<Widget, Glyph> = {
  text: Type,
  longText: Paragraph,
  number: Ruler,
  integer: Hash,
  switch: ToggleRight,
  day: Calendar,
  dateTime: CalendarClock,
  choice: CircleDot,
  multiChoice: ListChecks,
  readOnly: Lock
}

interface WidgetChipsProps {
  widgets: Widget[]
  value: Widget
  onChange: (widget: Widget) => void
}

export const WidgetChips = ({
  widgets,
  value,
  onChange
}: WidgetChipsProps): ReactElement => (
  <ChipGroup role="radiogroup" label={t('collecting.designer.widget')}>
    {widgets.map(widget => (
      <Chip
        key={widget}
        role="radio"
        label={t(`collecting.widgetNames.${widget}`)}
        selected={widget === value}
        onPress={() => onChange(widget)}
      />
    ))}
  </ChipGroup>
)
