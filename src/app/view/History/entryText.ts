import type { HistoryEntry } from '/app/domain/changes/models/Edit'
import { formatValue } from '/app/domain/collecting/services/formatValue'
import { messageText, t } from '/locales/translate'

export const entryTitle = ({ kind, label }: HistoryEntry): string =>
  kind === 'undo' || kind === 'redo'
    ? t(`editing.history.kinds.${kind}`, { edit: messageText(label) })
    : messageText(label)

export const entrySubtitle = ({
  time,
  author,
  isLocal,
  featureCount
}: HistoryEntry): string =>
  [
    formatValue('datetime', time),
    author,
    !isLocal && t('editing.history.fromPackage'),
    featureCount > 1 && t('editing.history.features', { count: featureCount })
  ]
    .filter(Boolean)
    .join(' · ')
