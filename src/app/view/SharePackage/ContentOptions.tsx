import FileDiff from 'lucide-react-native/icons/file-diff'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import type { Milestone } from '/app/domain/exchange/services'
import { sizeText } from '/app/domain/offline/services/sizeText'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Select } from '/ui/Select'
import { Switch } from '/ui/Switch'

import type { Options } from './useSharePackage'

interface ContentOptionsProps {
  options: Options
  milestones: Milestone[]
  fileBytes: number
  onChange: (options: Partial<Options>) => void
}

export const ContentOptions = ({
  options,
  milestones,
  fileBytes,
  onChange
}: ContentOptionsProps): ReactElement => (
  <>
    <Section title={t('exchange.share.send')}>
      <List>
        <ListItem
          icon={Package}
          title={t('exchange.kinds.project')}
          subtitle={t('exchange.share.projectHint')}
          selected={options.kind === 'project'}
          onPress={() => onChange({ kind: 'project' })}
        />
        <ListItem
          icon={FileDiff}
          title={t('exchange.kinds.changes')}
          subtitle={t(
            milestones.length > 0
              ? 'exchange.share.changesHint'
              : 'exchange.share.changesUnavailable'
          )}
          selected={options.kind === 'changes'}
          disabled={milestones.length === 0}
          onPress={() => onChange({ kind: 'changes' })}
        />
      </List>
    </Section>
    {options.kind === 'project' && fileBytes > 0 && (
      <Switch
        label={t('exchange.share.withFiles')}
        hint={t('exchange.share.withFilesHint', { size: sizeText(fileBytes) })}
        value={options.withFiles}
        onChange={withFiles => onChange({ withFiles })}
      />
    )}
    {options.kind === 'changes' && (
      <Select
        label={t('exchange.share.since')}
        hint={t('exchange.share.sinceHint')}
        value={options.since}
        options={milestones.map(({ kind, time }, value) => ({
          value,
          label: t(`exchange.share.milestones.${kind}`, {
            time: formatValue('datetime', time)
          })
        }))}
        onChange={since => onChange({ since })}
      />
    )}
  </>
)
