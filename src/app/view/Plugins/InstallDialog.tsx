import type { ReactElement } from 'react'

import type { Manifest } from '/app/domain/plugins/models/Plugin'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { Notice } from '/ui/Notice'
import { Text } from '/ui/Text'

import { PermissionList } from './PermissionList'

interface InstallDialogProps {
  plugin: Manifest
  replaced: Manifest | undefined
  onAnswer: (isAgreed: boolean) => void
}

export const InstallDialog = ({
  plugin,
  replaced,
  onAnswer
}: InstallDialogProps): ReactElement => (
  <Dialog
    title={t('plugins.install.title', { name: plugin.name })}
    onClose={() => onAnswer(false)}
    actions={
      <>
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button
          grow
          label={t('plugins.install.confirm')}
          onPress={() => onAnswer(true)}
        />
      </>
    }
  >
    <Text variant="small" color="textSecondary">
      {t('plugins.version', { version: plugin.version })}
    </Text>
    {!!plugin.description && <Text>{plugin.description}</Text>}
    {replaced && (
      <Notice
        tone="warning"
        message={t('plugins.install.replaces', {
          name: replaced.name,
          version: replaced.version
        })}
      />
    )}
    <PermissionList plugin={plugin} />
  </Dialog>
)
