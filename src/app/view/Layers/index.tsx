import FilePlus from 'lucide-react-native/icons/file-plus'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import type { ReactElement } from 'react'
import ReorderableList from 'react-native-reorderable-list'

import { useStyles } from '/app/theme'
import { usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { Select } from '/ui/Select'
import { Sheet } from '/ui/Sheet'
import { Row, Stack } from '/ui/Stack'

import { LayerRow } from './LayerRow'
import { makeStyles } from './styles'
import { useLayerList } from './useLayerList'

export const LayersPanel = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { open } = usePanels()
  const { rows, move, basemap, basemaps, chooseBasemap } = useLayerList()

  return (
    <Sheet fill title={t('layers.title')}>
      <ReorderableList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LayerRow layer={item} />}
        onReorder={move}
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <EmptyState
            title={t('layers.emptyTitle')}
            message={t('layers.emptyMessage')}
          />
        }
        ListFooterComponent={
          <Stack style={styles.foot}>
            <Row wrap>
              <Button
                grow
                variant="secondary"
                icon={SquarePlus}
                label={t('map.newLayer')}
                onPress={() => open('newLayer', {})}
              />
              <Button
                grow
                variant="secondary"
                icon={FilePlus}
                label={t('map.addData')}
                onPress={() => open('addData', {})}
              />
            </Row>
            <Select
              label={t('layers.basemap')}
              options={basemaps}
              value={basemap}
              onChange={chooseBasemap}
            />
          </Stack>
        }
      />
    </Sheet>
  )
}
