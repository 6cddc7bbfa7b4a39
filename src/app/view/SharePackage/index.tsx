import GitMerge from 'lucide-react-native/icons/git-merge'
import Share from 'lucide-react-native/icons/share-2'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'

import { sizeText } from '/app/domain/offline/services/sizeText'
import { byline } from '/app/view/Merge/byline'
import { goBack } from '/app/view/navigation'
import type { ScreenProps } from '/app/view/routes'
import { messageText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Text } from '/ui/Text'

import { ContentOptions } from './ContentOptions'
import { useSharePackage } from './useSharePackage'

export const SharePackageScreen = ({
  projectId
}: ScreenProps['sharePackage']): ReactElement => {
  const { facts, error, options, change, task, sent, send, pickPackage, undo } =
    useSharePackage(projectId)
  const unsent = facts?.project.unsentEdits ?? 0

  return (
    <Screen
      title={t('exchange.share.title')}
      subtitle={facts?.project.name}
      onBack={goBack}
      footer={
        <Button
          grow
          icon={Share}
          label={t('exchange.share.action')}
          busy={task.running}
          disabled={!facts}
          onPress={send}
        />
      }
    >
      {error !== null && <Notice tone="error" message={error} />}
      {task.progress !== null && (
        <Progress
          label={t('exchange.share.packing')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      )}
      {sent && (
        <Notice
          tone="success"
          title={t('exchange.share.sent')}
          message={`${sent.file.name} · ${sizeText(sent.size)}`}
        />
      )}
      {sent?.warnings.map((warning, index) => (
        <Notice key={index} tone="warning" message={messageText(warning)} />
      ))}
      {unsent > 0 && (
        <Notice message={t('exchange.share.unsent', { count: unsent })} />
      )}
      {facts && (
        <ContentOptions {...facts} options={options} onChange={change} />
      )}
      {facts && facts.remoteNames.length > 0 && (
        <Text variant="small" color="textSecondary">
          {t('exchange.share.addresses', {
            count: facts.remoteNames.length,
            names: facts.remoteNames.join(', ')
          })}
        </Text>
      )}
      <Section title={t('exchange.share.receive')}>
        <List>
          <ListItem
            icon={GitMerge}
            title={t('exchange.share.pick')}
            subtitle={t('exchange.share.pickHint')}
            disabled={task.running}
            onPress={pickPackage}
          />
          {facts?.lastMerge && (
            <ListItem
              icon={Undo}
              title={t('exchange.undo.last')}
              subtitle={byline(facts.lastMerge)}
              disabled={task.running}
              onPress={undo}
            />
          )}
        </List>
      </Section>
    </Screen>
  )
}
