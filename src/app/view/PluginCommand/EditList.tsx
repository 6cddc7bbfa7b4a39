import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'

import type { EditProposal } from '/app/domain/plugins/models/Proposal'
import { describeEdits } from '/app/domain/plugins/services/describeEdits'
import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import { useLayerQuery } from '/app/view/data'
import { Pager } from '/app/view/Table/Pager'
import { errorText, t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Text } from '/ui/Text'

import { editText } from './editText'

const ICONS = { create: Plus, update: Pencil, delete: Trash }

export const EditList = ({ layer, edits }: EditProposal): ReactElement => {
  const [page, setPage] = useState(0)
  const shown = edits.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)
  const { data, error } = useLayerQuery(layer, ['proposed', shown], () =>
    describeEdits(layer, shown)
  )
  const counts = { create: 0, update: 0, delete: 0 }
  for (const { action } of edits) counts[action]++

  return (
    <>
      <Text color="textSecondary">{t('plugins.edits.counts', counts)}</Text>
      {edits.length > PAGE_SIZE && (
        <Pager page={page} total={edits.length} onPage={setPage} />
      )}
      {error && <Notice tone="error" message={errorText(error)} />}
      {data && (
        <List>
          {data.map((edit, index) => (
            <ListItem
              key={index}
              icon={ICONS[edit.action]}
              danger={edit.action === 'delete'}
              title={t(`plugins.edits.${edit.action}`, { id: edit.id })}
              subtitle={editText(edit)}
            />
          ))}
        </List>
      )}
    </>
  )
}
