import Diff from 'lucide-react-native/icons/diff'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { entryText } from '/app/domain/collecting/services/formatValue'
import { flipSign, stepEntry } from '/app/domain/collecting/services/numberKeys'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Row } from '/ui/Stack'
import { TextField } from '/ui/TextField'

import type { WidgetProps } from './types'

/** The keypad with the large keys has no minus, so the field has its own. A count needs no keypad. */
export const NumberWidget = ({
  formField: { question },
  frame,
  entry,
  autoFocus,
  onChange,
  onBlur,
  onSubmit
}: WidgetProps): ReactElement => {
  const isWhole = question.widget === 'integer'
  const { label } = frame

  return (
    <TextField
      {...frame}
      value={entryText(entry)}
      keyboardType={isWhole ? 'number-pad' : 'decimal-pad'}
      autoFocus={autoFocus}
      autoComplete="off"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      trailing={
        <Row gap="none">
          {(question.min ?? -1) < 0 && (
            <IconButton
              icon={Diff}
              label={t('collecting.widgets.flipSign', { label })}
              onPress={() => onChange(flipSign(entry))}
            />
          )}
          {isWhole && (
            <>
              <IconButton
                icon={Minus}
                label={t('common.decrease', { label })}
                onPress={() => onChange(stepEntry(entry, -1, question))}
              />
              <IconButton
                icon={Plus}
                label={t('common.increase', { label })}
                onPress={() => onChange(stepEntry(entry, 1, question))}
              />
            </>
          )}
        </Row>
      }
    />
  )
}
