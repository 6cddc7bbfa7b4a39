import { useState } from 'react'

import {
  checkModelAddress,
  checkModelKey,
  type ModelEndpoint,
  removeModelEndpoint,
  saveModelEndpoint
} from '/app/domain/plugins/services/modelEndpoint'
import { type Task, useTask } from '/app/view/data'
import { errorText, t } from '/locales/translate'

import { refreshPlugins } from './queries'

type FieldName = 'url' | 'model' | 'key'

interface ModelForm {
  field: (name: FieldName) => {
    value: string
    error: string | undefined
    onChangeText: (text: string) => void
  }
  task: Task
  save: () => void
  remove: () => void
}

export const useModelForm = (
  stored: ModelEndpoint | null,
  onDone: () => void
): ModelForm => {
  const [typed, setTyped] = useState({ url: '', model: '', key: '', ...stored })
  const [errors, setErrors] = useState<Partial<Record<FieldName, string>>>({})
  const task = useTask()

  const finish = (change: () => Promise<void>): void =>
    void task.run(() => change().then(refreshPlugins).then(onDone))

  const save = (): void => {
    const found: typeof errors = {}
    const read = (name: FieldName, check: (text: string) => string): string => {
      try {
        return check(typed[name])
      } catch (error) {
        found[name] = errorText(error)
        return ''
      }
    }
    const url = read('url', checkModelAddress)
    const key = read('key', checkModelKey)
    const model = typed.model.trim()
    if (!model) found.model = t('common.required')
    setErrors(found)
    if (Object.keys(found).length === 0)
      finish(() => saveModelEndpoint({ url, model }, key))
  }

  return {
    field: name => ({
      value: typed[name],
      error: errors[name],
      onChangeText: text => {
        setTyped(now => ({ ...now, [name]: text }))
        setErrors(now => ({ ...now, [name]: undefined }))
      }
    }),
    task,
    save,
    remove: () => finish(removeModelEndpoint)
  }
}
