import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'

import type { FormItem } from '/app/domain/collecting/models/Form'
import { formOf, itemId } from '/app/domain/collecting/services/layerForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayer } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import type { CollectingScreens } from '/app/view/routes/collecting'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Stack } from '/ui/Stack'
import { TextField } from '/ui/TextField'

import { ConditionFields } from './ConditionFields'
import { QuestionFields } from './QuestionFields'
import { useFormItem } from './useFormItem'

interface EditorProps {
  layer: FeatureLayer
  stored: FormItem
}

const Editor = ({ layer, stored }: EditorProps): ReactElement => {
  const { item, field, problems, task, setItem, save, remove } = useFormItem(
    layer,
    stored
  )
  const problem = Object.values(problems).find(Boolean)
  const error = task.error ?? (problem && t('collecting.designer.fixFirst'))

  return (
    <Screen
      title={field?.name ?? t('collecting.designer.section')}
      subtitle={layer.name}
      onBack={goBack}
      actions={
        <IconButton
          icon={Trash}
          label={t(
            field
              ? 'collecting.designer.deleteField'
              : 'collecting.designer.removeSection'
          )}
          onPress={remove}
        />
      }
      footer={
        <Stack grow gap="s">
          {error && <Notice tone="error" message={error} />}
          <Button label={t('common.done')} busy={task.running} onPress={save} />
        </Stack>
      }
    >
      <TextField
        label={t(
          field
            ? 'collecting.designer.label'
            : 'collecting.designer.sectionTitle'
        )}
        placeholder={field?.name}
        value={item.label}
        onChangeText={label => setItem({ ...item, label })}
      />
      {field && item.kind === 'field' && (
        <QuestionFields
          field={field}
          question={item}
          problems={problems}
          onChange={setItem}
        />
      )}
      <ConditionFields
        source={layer.table}
        item={item}
        onChange={showIf => setItem({ ...item, showIf })}
      />
    </Screen>
  )
}

/** One question or section of a form. */
export const FormItemScreen = ({
  projectId,
  layerId,
  id
}: CollectingScreens['formItem']): ReactElement => {
  const layer = useLayer(projectId, layerId)
  // As it was on opening: the editor outlives its deletion.
  const [stored, setStored] = useState<FormItem>()
  const found =
    stored ??
    (layer && formOf(layer.table).items.find(item => itemId(item) === id))
  if (found !== stored) setStored(found)

  return layer && stored ? (
    <Editor layer={layer} stored={stored} />
  ) : (
    <Screen title={t('collecting.designer.title')} onBack={goBack}>
      <Progress />
    </Screen>
  )
}
