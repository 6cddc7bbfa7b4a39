import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Footprints from 'lucide-react-native/icons/footprints'
import PenLine from 'lucide-react-native/icons/pen-line'
import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Sheet } from '/ui/Sheet'

interface ShapeChoiceProps {
  layer: FeatureLayer
  onChangeLayer: () => void
}

/** A line or a polygon needs its shape before its form. */
export const ShapeChoice = ({
  layer: { id: layerId, name },
  onChangeLayer
}: ShapeChoiceProps): ReactElement => {
  const panels = usePanels()
  return (
    <Sheet title={name}>
      <List>
        <ListItem
          icon={Footprints}
          title={t('collecting.collect.walk')}
          subtitle={t('collecting.collect.walkHint')}
          onPress={() => panels.replace('recordTrack', { layerId })}
        />
        <ListItem
          icon={PenLine}
          title={t('collecting.collect.draw')}
          subtitle={t('collecting.collect.drawHint')}
          onPress={() => panels.replace('editShape', { layerId })}
        />
        <ListItem
          icon={ArrowLeftRight}
          title={t('collecting.collect.changeLayer')}
          onPress={onChangeLayer}
        />
      </List>
    </Sheet>
  )
}
