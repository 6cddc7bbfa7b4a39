import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'

import type { Pages } from './usePages'

interface PagedListProps<Item> {
  pages: Pages<Item>
  renderItem: (item: Item) => ReactElement
}

export const PagedList = <Item,>({
  pages: { items, error, showMore },
  renderItem
}: PagedListProps<Item>): ReactElement => {
  if (error) return <Notice tone="error" message={error} />
  if (!items) return <Progress />
  return (
    <>
      <List>{items.map(renderItem)}</List>
      {showMore && (
        <Button
          variant="text"
          label={t('editing.history.more')}
          onPress={showMore}
        />
      )}
    </>
  )
}
