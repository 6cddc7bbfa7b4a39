import Funnel from 'lucide-react-native/icons/funnel'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useStyles } from '/app/theme'
import { mapBounds } from '/app/view/MapFilters/mapBounds'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Badge } from '/ui/Badge'
import { Chip } from '/ui/Chip'
import { IconButton } from '/ui/IconButton'
import { useSignal } from '/ui/signal'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'
import { toastError } from '/ui/Toast'
import { Touchable } from '/ui/Touchable'

import { SearchField } from './SearchField'
import { makeStyles } from './styles'
import type { TableView } from './useTableView'

interface ToolsProps {
  layer: FeatureLayer
  view: TableView
}

export const Tools = ({ layer, view }: ToolsProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const hasMap =
    useSignal(mapBounds) !== null && layer.table.geometryFamily !== 'none'
  const editFilter = (): void =>
    openScreen('tableFilter', { projectId: layer.projectId, layerId: layer.id })

  return (
    <Row wrap style={styles.tools}>
      <View style={styles.search}>
        <SearchField
          search={view.search}
          onSearch={search => view.update({ search })}
        />
      </View>
      <Row wrap style={styles.chips}>
        <Chip
          icon={Funnel}
          label={t('table.filter.title')}
          onPress={editFilter}
        />
        {hasMap && (
          <Chip
            label={t('table.inView')}
            selected={view.inView}
            onPress={() => view.update({ inView: !view.inView })}
          />
        )}
        <Chip
          label={t('table.edited')}
          selected={view.editedOnly}
          onPress={() => view.update({ editedOnly: !view.editedOnly })}
        />
      </Row>
      {view.filter && (
        <Row style={styles.filter}>
          <Touchable onPress={editFilter} style={styles.filterText}>
            <Text variant="small" numberOfLines={2}>
              {view.filter.text}
            </Text>
          </Touchable>
          {layer.table.filter && (
            <View>
              <Badge label={t('table.filter.isOnMap')} />
            </View>
          )}
          <IconButton
            icon={X}
            label={t('table.filter.remove')}
            onPress={() => void view.setFilter(null).catch(toastError)}
          />
        </Row>
      )}
    </Row>
  )
}
