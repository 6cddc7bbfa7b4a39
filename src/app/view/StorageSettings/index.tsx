import type { ReactElement } from 'react'

import { sizeText } from '/app/domain/offline/services/sizeText'
import { OfflineSwitch } from '/app/view/OfflineMaps/OfflineSwitch'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Select } from '/ui/Select'
import { Text } from '/ui/Text'

import { useStorageSettings } from './useStorageSettings'

export const StorageSettings = (): ReactElement => {
  const {
    limitsMb,
    limitMb,
    setLimitMb,
    cacheBytes,
    clearCache,
    projects,
    freeBytes
  } = useStorageSettings()

  return (
    <>
      <Section title={t('offline.settings.title')}>
        <OfflineSwitch />
        <Select
          label={t('offline.settings.limit')}
          hint={
            cacheBytes === undefined
              ? t('common.loading')
              : t('offline.settings.used', { size: sizeText(cacheBytes) })
          }
          options={limitsMb.map(value => ({
            value,
            label: sizeText(value * 1e6)
          }))}
          value={limitMb}
          onChange={setLimitMb}
        />
        <Button
          variant="secondary"
          label={t('offline.settings.clear')}
          onPress={clearCache}
        />
      </Section>
      <Section title={t('offline.settings.storage')}>
        {projects.length > 0 && (
          <List>
            {projects.map(({ id, name, bytes, areaBytes }) => (
              <ListItem
                key={id}
                title={name}
                subtitle={
                  areaBytes > 0
                    ? t('offline.settings.withAreas', {
                        size: sizeText(bytes),
                        areas: sizeText(areaBytes)
                      })
                    : sizeText(bytes)
                }
              />
            ))}
          </List>
        )}
        {freeBytes !== undefined && (
          <Text variant="small" color="textSecondary">
            {t('offline.settings.free', { size: sizeText(freeBytes) })}
          </Text>
        )}
      </Section>
    </>
  )
}
