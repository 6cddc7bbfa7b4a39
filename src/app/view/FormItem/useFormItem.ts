import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { FormItem } from '/app/domain/collecting/models/Form'
import {
  type QuestionProblems,
  questionProblems
} from '/app/domain/collecting/services/checkQuestion'
import {
  removeSection,
  saveItem
} from '/app/domain/collecting/services/designForm'
import { itemId } from '/app/domain/collecting/services/layerForm'
import { deleteField } from '/app/domain/features/services'
import type { FeatureLayer, Field } from '/app/domain/layers/models/Layer'
import { type Task, useTask } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

interface FormItemEditor {
  item: FormItem
  /** Undefined for a section. */
  field: Field | undefined
  problems: QuestionProblems
  task: Task
  setItem: (item: FormItem) => void
  save: () => void
  remove: () => void
}

export const useFormItem = (
  layer: FeatureLayer,
  stored: FormItem
): FormItemEditor => {
  const navigation = useNavigation()
  const task = useTask()
  const [item, setItem] = useState(stored)
  const [field] = useState(
    layer.table.fields.find(({ id }) => id === itemId(stored))
  )
  const [wasTried, setTried] = useState(false)
  const [isDone, setDone] = useState(false)
  const problems =
    field && item.kind === 'field'
      ? questionProblems({ field, question: item })
      : {}

  usePreventRemove(item !== stored && !isDone, ({ data }) => {
    void confirm({
      title: t('collecting.newLayer.discardTitle'),
      action: t('common.discard'),
      danger: true
    }).then(agreed => agreed && navigation.dispatch(data.action))
  })
  useEffect(() => {
    if (isDone) goBack()
  }, [isDone])

  const save = async (): Promise<void> => {
    setTried(true)
    if (Object.values(problems).some(Boolean)) return
    if (item !== stored) await saveItem(layer, item)
    setDone(true)
  }

  const remove = async (): Promise<void> => {
    if (field) {
      const agreed = await confirm({
        title: t('collecting.designer.deleteTitle', { name: field.name }),
        message: t('collecting.designer.deleteMessage'),
        action: t('common.delete'),
        danger: true
      })
      if (!agreed) return
      await deleteField(layer, field.id)
    } else await removeSection(layer, itemId(item))
    setDone(true)
  }

  return {
    item,
    field,
    problems: wasTried ? problems : {},
    task,
    setItem,
    save: () => void task.run(save),
    remove: () => void task.run(remove)
  }
}
