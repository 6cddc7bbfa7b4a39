import Calendar from 'lucide-react-native/icons/calendar'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import { DatePicker } from '/libs/datePicker'
import { t } from '/locales/translate'
import { FieldFrame } from '/ui/FieldFrame'
import { Icon } from '/ui/Icon'
import { styles } from '/ui/Select/styles'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'

import { Clearable } from './Clearable'
import type { WidgetProps } from './types'

export const DateWidget = (props: WidgetProps): ReactElement => {
  const { formField, frame, entry, onChange } = props
  const { type } = formField.field
  const isDay = type === 'date'

  return (
    <Clearable {...props}>
      <DatePicker
        mode={isDay ? 'day' : 'instant'}
        label={frame.label}
        value={entry === null ? null : String(entry)}
        onChange={onChange}
      >
        <FieldFrame {...frame}>
          <Row style={styles.control}>
            <Text
              color={entry === null ? 'textSecondary' : 'text'}
              style={styles.value}
            >
              {formatValue(type, entry) || t('common.choose')}
            </Text>
            <Icon
              glyph={isDay ? Calendar : CalendarClock}
              color="textSecondary"
              size={20}
            />
          </Row>
        </FieldFrame>
      </DatePicker>
    </Clearable>
  )
}
