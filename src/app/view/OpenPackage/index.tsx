import GitMerge from 'lucide-react-native/icons/git-merge'
import PackageOpen from 'lucide-react-native/icons/package-open'
import type { ReactElement } from 'react'

import { goBack } from '/app/view/navigation'
import type { ScreenProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'

import { PackageSummary } from './PackageSummary'
import { useOpenPackage } from './useOpenPackage'

export const OpenPackageScreen = ({
  file
}: ScreenProps['openPackage']): ReactElement => {
  const { opened, task, read, restore, mergeInto } = useOpenPackage(file)
  const manifest = opened?.received.manifest
  const relatives = opened?.relatives ?? []
  const isWhole = manifest?.kind === 'project'
  const isNew = manifest !== undefined && relatives.length === 0

  return (
    <Screen
      title={t('exchange.open.title')}
      subtitle={file.name}
      onBack={goBack}
      footer={
        isNew &&
        isWhole && (
          <Button
            grow
            label={t('exchange.open.restore')}
            busy={task.running}
            onPress={restore}
          />
        )
      }
    >
      {manifest && <PackageSummary manifest={manifest} />}
      {task.running && (
        <Progress
          label={t(
            opened ? 'exchange.open.restoring' : 'exchange.open.checking'
          )}
          fraction={task.progress}
          onCancel={goBack}
        />
      )}
      {task.error !== null && (
        <Notice tone="error" message={task.error}>
          <Button variant="text" label={t('common.retry')} onPress={read} />
        </Notice>
      )}
      {isNew && !isWhole && (
        <Notice
          tone="warning"
          message={t('exchange.errors.changesAlone', {
            name: manifest.project.name
          })}
        />
      )}
      {relatives.length > 0 && !task.running && (
        <Section title={t('exchange.open.alreadyHere')}>
          <List>
            {relatives.map(({ id, name }) => (
              <ListItem
                key={id}
                icon={GitMerge}
                title={t('exchange.open.merge', { name })}
                subtitle={t('exchange.open.mergeHint')}
                onPress={() => mergeInto(id)}
              />
            ))}
            {isWhole && (
              <ListItem
                icon={PackageOpen}
                title={t('exchange.open.separate')}
                subtitle={t('exchange.open.separateHint')}
                onPress={restore}
              />
            )}
          </List>
        </Section>
      )}
    </Screen>
  )
}
