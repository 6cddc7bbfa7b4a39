import MapPin from 'lucide-react-native/icons/map-pin'
import PenLine from 'lucide-react-native/icons/pen-line'
import Pentagon from 'lucide-react-native/icons/pentagon'
import Plus from 'lucide-react-native/icons/plus'
import Waypoints from 'lucide-react-native/icons/waypoints'
import type { ReactElement } from 'react'

import { drawableLayers } from '/app/domain/editing/services/openSession'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'

const ICONS = { point: MapPin, line: Waypoints, polygon: Pentagon }

export const LayerChoice = (): ReactElement => {
  const panels = usePanels()
  const choices = drawableLayers(useOpenProject().layers)
  const isEmpty = choices.length === 0

  return (
    <Sheet
      title={t('editing.draw')}
      footer={
        <Button
          grow
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('editing.newLayer')}
          onPress={() => panels.open('newLayer', {})}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={PenLine}
          title={t('editing.noLayers')}
          message={t('editing.noLayersHint')}
        />
      ) : (
        <Section title={t('editing.pickLayer')}>
          <List>
            {choices.map(({ layer, kind }) => (
              <ListItem
                key={`${layer.id} ${kind}`}
                icon={ICONS[kind]}
                title={layer.name}
                subtitle={t(
                  layer.editable ? `editing.new.${kind}` : lockedKey(layer)
                )}
                disabled={!layer.editable}
                onPress={() =>
                  panels.replace('editShape', { layerId: layer.id, kind })
                }
              />
            ))}
          </List>
        </Section>
      )}
    </Sheet>
  )
}
