import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { type ReactElement, useState } from 'react'

import {
  splitChoices,
  toggleChoice
} from '/app/domain/collecting/services/choices'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import type { Glyph } from '/ui/Icon'
import { OptionsDialog } from '/ui/Select/OptionsDialog'
import { PickerField } from '/ui/Select/PickerField'

import { ChipGroup } from './ChipGroup'
import { Clearable } from './Clearable'
import type { WidgetProps } from './types'

const MOST_CHIPS = 11

export const ChoiceWidget = (props: WidgetProps): ReactElement => {
  const { formField, frame, entry, onChange } = props
  const { widget, choices } = formField.question
  const [isListOpen, setListOpen] = useState(false)
  const isMultiple = widget === 'multiChoice'
  const text = entry === null ? null : String(entry)
  const chosen = isMultiple ? splitChoices(entry) : text ? [text] : []
  // A stored value stays on offer even if the list no longer has it.
  const offered = [...new Set([...choices, ...chosen])]

  const boxOf = (choice: string): Glyph =>
    chosen.includes(choice) ? SquareCheck : Square

  const choose = (choice: string): void => {
    if (isMultiple) return onChange(toggleChoice(entry, choice, offered))
    setListOpen(false)
    onChange(choice === text && !isListOpen ? null : choice)
  }

  if (choices.length <= MOST_CHIPS) {
    return (
      <ChipGroup {...frame} role={isMultiple ? 'group' : 'radiogroup'}>
        {offered.map(choice => (
          <Chip
            key={choice}
            role={isMultiple ? 'checkbox' : 'radio'}
            icon={isMultiple ? boxOf(choice) : undefined}
            label={choice}
            selected={chosen.includes(choice)}
            onPress={() => choose(choice)}
          />
        ))}
      </ChipGroup>
    )
  }

  const close = (): void => setListOpen(false)
  return (
    <Clearable {...props}>
      <PickerField {...frame} text={text} onPress={() => setListOpen(true)} />
      {isListOpen && (
        <OptionsDialog
          title={frame.label}
          options={offered.map(value => ({ value, label: value }))}
          isChosen={choice => chosen.includes(choice)}
          onChoose={choose}
          onClose={close}
          actions={
            isMultiple && (
              <Button grow label={t('common.done')} onPress={close} />
            )
          }
        />
      )}
    </Clearable>
  )
}
