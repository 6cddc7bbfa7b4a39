import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'

import { ImportErrors } from './ImportErrors'
import type { FileImport } from './useFileImport'

export const SourceTabs = ({ task, plan, pick }: FileImport): ReactElement => (
  <Sheet title={t('files.addData.title')}>
    <ImportErrors error={task.error} plan={plan} />
    <Button
      icon={FolderOpen}
      label={t('files.addData.choose')}
      onPress={pick}
    />
    <Text variant="small" color="textSecondary">
      {t('files.addData.formats')}
    </Text>
  </Sheet>
)
