import type { ReactElement } from 'react'

import type { ModelEndpoint } from '/app/domain/plugins/services/modelEndpoint'
import { VERBATIM } from '/app/view/AddUrl/verbatim'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { ask } from '/ui/Dialog/prompts'
import { Notice } from '/ui/Notice'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

import { useModelForm } from './useModelForm'

interface ModelDialogProps {
  stored: ModelEndpoint | null
  onClose: () => void
}

const ModelDialog = ({ stored, onClose }: ModelDialogProps): ReactElement => {
  const { field, task, save, remove } = useModelForm(stored, onClose)

  return (
    <Dialog
      title={t('plugins.model.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={t(stored ? 'common.remove' : 'common.cancel')}
            onPress={stored ? remove : onClose}
          />
          <Button
            grow
            label={t('common.save')}
            busy={task.running}
            onPress={save}
          />
        </>
      }
    >
      <Text variant="small" color="textSecondary">
        {t('plugins.model.about')}
      </Text>
      <TextField
        {...VERBATIM}
        {...field('url')}
        keyboardType="url"
        label={t('plugins.model.address')}
        placeholder={t('plugins.model.addressExample')}
      />
      <TextField
        {...VERBATIM}
        {...field('model')}
        label={t('plugins.model.name')}
        hint={t('plugins.model.nameHint')}
      />
      <TextField
        {...VERBATIM}
        {...field('key')}
        secureTextEntry
        label={t('plugins.model.key')}
        hint={t(stored ? 'plugins.model.keyKept' : 'plugins.model.keyHint')}
      />
      {task.error !== null && <Notice tone="error" message={task.error} />}
    </Dialog>
  )
}

export const editModelEndpoint = (stored: ModelEndpoint | null): void =>
  void ask<null>(close => (
    <ModelDialog stored={stored} onClose={() => close(null)} />
  ))
