import FilePen from 'lucide-react-native/icons/file-pen'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { canResume } from '/app/domain/collecting/services/leftWork'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'

import { useLeftWork, workDetail, workTitle } from './useLeftWork'

export const DraftList = (): ReactElement | null => {
  const { items, resume, discard } = useLeftWork()
  if (items.length === 0) return null

  return (
    <Section title={t('collecting.drafts.title')}>
      <List>
        {items.map(work => (
          <ListItem
            key={work.id}
            icon={FilePen}
            title={workTitle(work)}
            subtitle={workDetail(work)}
            onPress={canResume(work) ? () => resume(work) : undefined}
            trailing={
              <IconButton
                icon={Trash}
                label={t('common.discard')}
                onPress={() => discard(work)}
              />
            }
          />
        ))}
      </List>
    </Section>
  )
}
