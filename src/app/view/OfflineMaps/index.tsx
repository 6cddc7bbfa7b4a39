import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'

import { isFinished } from '/app/domain/offline/models/SavedArea'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List } from '/ui/List'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'

import { AreaRow } from './AreaRow'
import { OfflineSwitch } from './OfflineSwitch'
import { ReadinessList } from './ReadinessList'
import { useOfflineMaps } from './useOfflineMaps'

export const OfflineMapsPanel = (): ReactElement => {
  const {
    rows,
    areas,
    hasRemoteLayers,
    needsSaving,
    isOffline,
    saveArea,
    addData
  } = useOfflineMaps()
  const areaSection = (
    title: string,
    finished: boolean
  ): ReactElement | null => {
    const listed = areas.filter(area => isFinished(area) === finished)
    return listed.length === 0 ? null : (
      <Section title={title}>
        <List>
          {listed.map(area => (
            <AreaRow key={area.id} area={area} />
          ))}
        </List>
      </Section>
    )
  }

  return (
    <Sheet
      title={t('offline.title')}
      footer={
        hasRemoteLayers ? (
          <Button
            grow
            variant={needsSaving ? 'primary' : 'secondary'}
            icon={Download}
            label={t('offline.saveThisArea')}
            disabled={isOffline}
            onPress={saveArea}
          />
        ) : (
          <Button
            grow
            variant="secondary"
            label={t('offline.addMap')}
            onPress={addData}
          />
        )
      }
    >
      {areaSection(t('offline.downloads'), false)}
      <Section title={t('offline.ready.title')}>
        <ReadinessList rows={rows} />
        {(!hasRemoteLayers || isOffline) && (
          <Text variant="small" color="textSecondary">
            {t(
              hasRemoteLayers ? 'offline.needsSignal' : 'offline.noRemoteLayers'
            )}
          </Text>
        )}
      </Section>
      {areaSection(t('offline.savedAreas'), true)}
      <OfflineSwitch />
    </Sheet>
  )
}
