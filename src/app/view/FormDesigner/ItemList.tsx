import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Heading from 'lucide-react-native/icons/heading'
import type { ReactElement } from 'react'

import { moveItem } from '/app/domain/collecting/services/designForm'
import { itemSummary } from '/app/domain/collecting/services/itemSummary'
import { formOf, itemId } from '/app/domain/collecting/services/layerForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'
import { toastError } from '/ui/Toast'
import { useFirstThenAll } from '/ui/useFirstThenAll'

import { WIDGET_ICONS } from './WidgetChips'

export const ItemList = ({ layer }: { layer: FeatureLayer }): ReactElement => {
  const { items } = formOf(layer.table)
  const drawn = useFirstThenAll(items)
  if (items.length === 0) {
    return <Text color="textSecondary">{t('collecting.designer.empty')}</Text>
  }

  return (
    <List>
      {drawn.map((item, index) => {
        const id = itemId(item)
        const name =
          item.label || layer.table.fields.find(field => field.id === id)?.name
        const mover = (step: 1 | -1): ReactElement => (
          <IconButton
            icon={step < 0 ? ArrowUp : ArrowDown}
            label={t(
              step < 0 ? 'collecting.designer.up' : 'collecting.designer.down',
              { name }
            )}
            disabled={!items[index + step]}
            onPress={() => void moveItem(layer, id, step).catch(toastError)}
          />
        )
        return (
          <ListItem
            key={id}
            icon={item.kind === 'section' ? Heading : WIDGET_ICONS[item.widget]}
            title={name ?? ''}
            subtitle={itemSummary(item)}
            onPress={() =>
              openScreen('formItem', {
                projectId: layer.projectId,
                layerId: layer.id,
                id
              })
            }
            trailing={
              <Row gap="none">
                {mover(-1)}
                {mover(1)}
              </Row>
            }
          />
        )
      })}
    </List>
  )
}
