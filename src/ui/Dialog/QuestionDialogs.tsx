import { type ReactElement, useState } from 'react'
import type { KeyboardTypeOptions } from 'react-native'

import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { List, ListItem, type ListItemProps } from '/ui/List'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

export interface Confirmation {
  title: string
  message?: string
  action: string
  /** Null leaves only the action, for a plain explanation. */
  cancel?: string | null
  danger?: boolean
}

export interface TextQuestion {
  title: string
  label: string
  action: string
  initial?: string
  maxLength?: number
  keyboardType?: KeyboardTypeOptions
  /** Gives the reason for refusing a text, or null. A blank one is always refused. */
  check?: (text: string) => string | null
}

export interface Choice<Value> {
  title: string
  message?: string
  options: (Omit<ListItemProps, 'onPress'> & { value: Value })[]
}

interface Answerable<Answer> {
  onAnswer: (answer: Answer) => void
}

export const ConfirmDialog = ({
  title,
  message,
  action,
  cancel = t('common.cancel'),
  danger,
  onAnswer
}: Confirmation & Answerable<boolean>): ReactElement => (
  <Dialog
    title={title}
    onClose={() => onAnswer(false)}
    actions={
      <>
        {cancel !== null && (
          <Button
            grow
            variant="secondary"
            label={cancel}
            onPress={() => onAnswer(false)}
          />
        )}
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={action}
          onPress={() => onAnswer(true)}
        />
      </>
    }
  >
    {!!message && <Text>{message}</Text>}
  </Dialog>
)

export const TextDialog = ({
  title,
  label,
  action,
  initial = '',
  maxLength,
  keyboardType,
  check,
  onAnswer
}: TextQuestion & Answerable<string | null>): ReactElement => {
  const [text, setText] = useState(initial)
  const [error, setError] = useState<string | null>(null)

  const submit = (): void => {
    const answer = text.trim()
    const problem = answer === '' ? t('common.required') : check?.(answer)
    if (problem) setError(problem)
    else onAnswer(answer)
  }

  return (
    <Dialog
      title={title}
      onClose={() => onAnswer(null)}
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => onAnswer(null)}
          />
          <Button grow label={action} onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={error}
        maxLength={maxLength}
        keyboardType={keyboardType}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Dialog>
  )
}

export const ChoiceDialog = <Value,>({
  title,
  message,
  options,
  onAnswer
}: Choice<Value> & Answerable<Value | null>): ReactElement => (
  <Dialog title={title} onClose={() => onAnswer(null)}>
    {!!message && <Text>{message}</Text>}
    <List>
      {options.map(({ value, ...item }, index) => (
        <ListItem key={index} {...item} onPress={() => onAnswer(value)} />
      ))}
    </List>
  </Dialog>
)
