import { Fragment, type ReactElement } from 'react'

import { t } from '/locales/translate'
import { createSignal, useSignal } from '/ui/signal'

import {
  type Choice,
  ChoiceDialog,
  type Confirmation,
  ConfirmDialog,
  TextDialog,
  type TextQuestion
} from './QuestionDialogs'

const waiting = createSignal<{ id: number; dialog: ReactElement }[]>([])
let nextId = 0

/** Shows a dialog, after those that are already waiting, and gives its answer. */
export const ask = <Answer,>(
  render: (onAnswer: (answer: Answer) => void) => ReactElement
): Promise<Answer> =>
  new Promise(resolve => {
    const id = nextId++
    const dialog = render(answer => {
      waiting.set(waiting.get().filter(entry => entry.id !== id))
      resolve(answer)
    })
    waiting.set([...waiting.get(), { id, dialog }])
  })

export const confirm = (question: Confirmation): Promise<boolean> =>
  ask(onAnswer => <ConfirmDialog {...question} onAnswer={onAnswer} />)

/** A text with nothing to decide. */
export const inform = (title: string, message: string): void =>
  void confirm({ title, message, action: t('common.ok'), cancel: null })

/** Null when cancelled. */
export const askText = (question: TextQuestion): Promise<string | null> =>
  ask(onAnswer => <TextDialog {...question} onAnswer={onAnswer} />)

/** A menu. Null when cancelled. */
export const askChoice = <Value,>(
  question: Choice<Value>
): Promise<Value | null> =>
  ask(onAnswer => <ChoiceDialog {...question} onAnswer={onAnswer} />)

export const PromptOutlet = (): ReactElement | null => {
  const [first] = useSignal(waiting)
  return first ? <Fragment key={first.id}>{first.dialog}</Fragment> : null
}
