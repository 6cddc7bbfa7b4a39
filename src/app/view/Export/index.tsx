import FileCode from 'lucide-react-native/icons/file-code'
import Layers from 'lucide-react-native/icons/layers'
import Package from 'lucide-react-native/icons/package'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { goBack, openScreen } from '/app/view/navigation'
import type { FilesScreens } from '/app/view/routes/files'
import { EXPORT_FORMATS } from '/engine/jobs/types/exporting'
import { messageText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Select } from '/ui/Select'
import { Stack } from '/ui/Stack'
import { Switch } from '/ui/Switch'

import { useExport } from './useExport'

export const ExportScreen = (props: FilesScreens['export']): ReactElement => {
  const {
    layers,
    layer,
    format,
    isFiltered,
    withPhotos,
    photoCount,
    visitTables,
    task,
    outcome,
    choose,
    start
  } = useExport(props)

  // The result stays beside the button, where a small screen does not scroll it away.
  const footer = layer && (
    <Stack grow gap="s">
      {task.error && <Notice tone="error" message={task.error} />}
      {outcome && (
        <Notice
          tone="success"
          message={t('files.export.done', {
            count: outcome.featureCount,
            name: outcome.fileName
          })}
        />
      )}
      {outcome?.warnings.map(warning => (
        <Notice
          key={warning.key}
          tone="warning"
          message={messageText(warning)}
        />
      ))}
      {task.running ? (
        <Progress
          label={t('files.export.writing')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Button icon={Share} label={t('files.export.title')} onPress={start} />
      )}
    </Stack>
  )

  return (
    <Screen title={t('files.export.title')} onBack={goBack} footer={footer}>
      {!layers && <Progress />}
      {layers?.length === 0 && (
        <EmptyState
          icon={Layers}
          title={t('files.export.emptyTitle')}
          message={t('files.export.emptyMessage')}
        />
      )}
      {layers && layer && (
        <>
          <Select
            label={t('files.export.layer')}
            hint={t('files.featureCount', { count: layer.table.featureCount })}
            options={layers.map(({ id, name }) => ({ value: id, label: name }))}
            value={layer.id}
            onChange={layerId => choose({ layerId, withPhotos: undefined })}
          />
          <Section title={t('files.export.format')}>
            <List>
              {EXPORT_FORMATS.map(value => (
                <ListItem
                  key={value}
                  title={t(`files.export.formats.${value}.name`)}
                  subtitle={t(`files.export.formats.${value}.hint`, {
                    crs: layer.table.crs.name
                  })}
                  selected={value === format}
                  onPress={() => choose({ format: value })}
                />
              ))}
            </List>
          </Section>
          {isFiltered !== null && (
            <Switch
              label={t('files.export.filtered')}
              value={isFiltered}
              onChange={value => choose({ isFiltered: value })}
            />
          )}
          <Switch
            label={t('files.export.withPhotos')}
            hint={[
              t('files.export.withPhotosHint', { count: photoCount }),
              ...visitTables.map(({ name }) =>
                t('files.export.withVisits', { name })
              )
            ].join('\n')}
            value={withPhotos}
            onChange={value => choose({ withPhotos: value })}
          />
        </>
      )}
      <Section title={t('files.export.wholeProject')}>
        <List>
          <ListItem
            icon={FileCode}
            title={t('stories.html.title')}
            subtitle={t('stories.html.hint')}
            onPress={() =>
              openScreen('exportHtml', { projectId: props.projectId })
            }
          />
          <ListItem
            icon={Package}
            title={t('files.export.package')}
            subtitle={t('files.export.packageHint')}
            onPress={() =>
              openScreen('sharePackage', { projectId: props.projectId })
            }
          />
        </List>
      </Section>
    </Screen>
  )
}
