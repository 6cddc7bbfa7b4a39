import { type ReactElement, useState } from 'react'

import type { FormField } from '/app/domain/collecting/models/Answer'
import type { Question } from '/app/domain/collecting/models/Form'
import type { QuestionProblems } from '/app/domain/collecting/services/checkQuestion'
import { parseChoiceList } from '/app/domain/collecting/services/choices'
import {
  DEFAULTS_BY_TYPE,
  hasChoices,
  hasPattern,
  hasRange,
  WIDGETS_BY_TYPE
} from '/app/domain/collecting/services/widgets'
import { useSettings } from '/app/view/data'
import { ChipGroup } from '/app/view/FieldInput/ChipGroup'
import { ChoicesField } from '/app/view/FormDesigner/ChoicesField'
import { WidgetChips } from '/app/view/FormDesigner/WidgetChips'
import { messageText, t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { NumberField } from '/ui/NumberField'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

import { SampleInput } from './SampleInput'

interface QuestionFieldsProps extends FormField {
  problems: QuestionProblems
  onChange: (question: Question) => void
}

export const QuestionFields = ({
  field,
  question,
  problems,
  onChange
}: QuestionFieldsProps): ReactElement => {
  const { collectorName } = useSettings()
  const [choiceText, setChoiceText] = useState(question.choices.join('\n'))
  const { widget, defaultKind } = question
  const change = (changes: Partial<Question>): void =>
    onChange({ ...question, ...changes })
  const errorOf = (key: keyof QuestionProblems): string | undefined =>
    problems[key] && messageText(problems[key])
  const lacksName = defaultKind === 'collector' && !collectorName

  return (
    <>
      <TextField
        label={t('collecting.designer.hint')}
        value={question.hint}
        onChangeText={hint => change({ hint })}
      />
      <WidgetChips
        widgets={WIDGETS_BY_TYPE[field.type]}
        value={widget}
        onChange={chosen => change({ widget: chosen })}
      />
      {hasChoices(widget) && (
        <ChoicesField
          text={choiceText}
          error={errorOf('choices')}
          onChange={text => {
            setChoiceText(text)
            change({ choices: parseChoiceList(text) })
          }}
        />
      )}
      {widget !== 'readOnly' && (
        <Switch
          label={t('collecting.designer.required')}
          value={question.required}
          onChange={required => change({ required })}
        />
      )}
      {hasRange(widget) && (
        <>
          <NumberField
            label={t('collecting.designer.min')}
            value={question.min}
            onChange={min => change({ min })}
          />
          <NumberField
            label={t('collecting.designer.max')}
            error={errorOf('max')}
            value={question.max}
            onChange={max => change({ max })}
          />
        </>
      )}
      {hasPattern(widget) && (
        <TextField
          label={t('collecting.designer.pattern')}
          hint={t('collecting.designer.patternHint')}
          error={errorOf('pattern')}
          autoCapitalize="none"
          autoCorrect={false}
          value={question.pattern}
          onChangeText={pattern => change({ pattern })}
        />
      )}
      <ChipGroup
        role="radiogroup"
        label={t('collecting.designer.default')}
        hint={lacksName ? t('collecting.designer.noCollector') : undefined}
      >
        {DEFAULTS_BY_TYPE[field.type].map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={t(`collecting.defaults.${kind}`)}
            selected={kind === defaultKind}
            onPress={() =>
              kind === defaultKind ||
              change({ defaultKind: kind, defaultValue: null })
            }
          />
        ))}
      </ChipGroup>
      {defaultKind === 'value' && (
        <SampleInput
          label={t('collecting.designer.defaultValue')}
          formField={{ field, question }}
          entry={question.defaultValue}
          error={errorOf('defaultValue')}
          onChange={defaultValue => change({ defaultValue })}
        />
      )}
      {defaultKind === 'next' && (
        <TextField
          label={t('collecting.designer.firstNumber')}
          hint={t(
            field.type === 'string'
              ? 'collecting.designer.firstCodeHint'
              : 'collecting.designer.firstNumberHint'
          )}
          placeholder="1"
          error={errorOf('defaultValue')}
          autoCapitalize="none"
          autoCorrect={false}
          value={String(question.defaultValue ?? '')}
          onChangeText={text => change({ defaultValue: text || null })}
        />
      )}
    </>
  )
}
