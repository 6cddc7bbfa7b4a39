import FolderOpen from 'lucide-react-native/icons/folder-open'
import { type ReactElement, useState } from 'react'

import { UrlTab } from '/app/view/AddUrl/UrlTab'
import { useOpenProject } from '/app/view/Map/stage'
import { SearchPlaceTab } from '/app/view/SearchPlace'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Segmented } from '/ui/Segmented'
import { Sheet } from '/ui/Sheet'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { ImportErrors } from './ImportErrors'
import type { FileImport } from './useFileImport'
import { useShowAdded } from './useShowAdded'

/** As tall as the URL tab, so that the tabs stay under the finger. */
const TAB_BODY = { minHeight: 280 }
const TABS = ['file', 'url', 'place'] as const

export const SourceTabs = ({
  task,
  plan,
  pick,
  pickFolder,
  onClose
}: FileImport & { onClose: () => void }): ReactElement => {
  const { project } = useOpenProject()
  const { zoomTo, leaveFor } = useShowAdded()
  const [tab, setTab] = useState<(typeof TABS)[number]>('file')

  return (
    <Sheet size="full" title={t('files.addData.title')} onClose={onClose}>
      <Segmented
        tabs
        label={t('files.addData.source')}
        options={TABS.map(value => ({
          value,
          label: t(`files.addData.tab.${value}`)
        }))}
        value={tab}
        onChange={setTab}
      />
      <Stack style={TAB_BODY}>
        {tab === 'place' && <SearchPlaceTab />}
        {tab === 'url' && (
          <UrlTab
            projectId={project.id}
            onAdded={layer => {
              zoomTo([layer])
              leaveFor([layer])
            }}
          />
        )}
        {tab === 'file' && (
          <>
            <ImportErrors error={task.error} plan={plan} />
            <Button
              icon={FolderOpen}
              label={t('files.addData.choose')}
              onPress={pick}
            />
            <Text variant="small" color="textSecondary">
              {t('files.addData.formats')}
            </Text>
            {pickFolder && (
              <Button
                variant="text"
                label={t('rasters.chooseFolder')}
                onPress={pickFolder}
              />
            )}
          </>
        )}
      </Stack>
    </Sheet>
  )
}
