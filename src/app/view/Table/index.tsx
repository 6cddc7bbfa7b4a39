import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { TableRow } from '/app/domain/table/models/TableView'
import { useStyles } from '/app/theme'
import { UndoButtons } from '/app/view/History/UndoButtons'
import { useSavedUndo } from '/app/view/History/useSavedUndo'
import { goBack } from '/app/view/navigation'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Stack } from '/ui/Stack'

import { AddFieldDialog } from './AddFieldDialog'
import { CellDialog } from './CellDialog'
import { Grid } from './Grid'
import { offerFieldMenu, offerTableMenu } from './menus'
import { NoRows } from './NoRows'
import { Pager } from './Pager'
import { makeStyles } from './styles'
import { Tools } from './Tools'
import { useTable } from './useTable'
import { countText } from './valueText'
import { withLayer } from './withLayer'

const NO_ROWS: TableRow[] = []

interface TableProps {
  layer: FeatureLayer
  featureId?: number
}

const totalText = (all: number, total: number | null): string => {
  const values = { count: all, all: countText(all) }
  if (total === null) return t('table.counting')
  return total === all
    ? t('table.rows', values)
    : t('table.someRows', { ...values, some: countText(total) })
}

const Table = ({ layer, featureId }: TableProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { view, found, cell, ...table } = useTable(layer, featureId)
  const undoActions = useSavedUndo(layer)
  const [isAddingField, setIsAddingField] = useState(false)
  const hasFailed = !!found.error || found.isStopped
  const isEmpty = !found.isStale && found.total === 0

  return (
    <Screen
      fill
      title={layer.name}
      subtitle={
        hasFailed ? undefined : totalText(layer.table.featureCount, found.total)
      }
      onBack={goBack}
      actions={
        <>
          <UndoButtons {...undoActions} />
          <IconButton
            icon={EllipsisVertical}
            label={t('table.menu.title')}
            onPress={() =>
              offerTableMenu(layer, view, () => setIsAddingField(true))
            }
          />
        </>
      }
    >
      <Tools layer={layer} view={view} />
      {!hasFailed && (
        <Stack grow={!isEmpty} gap="none" style={isEmpty && styles.headOnly}>
          <Grid
            fields={layer.table.fields}
            rows={found.rows ?? NO_ROWS}
            sort={view.sort}
            markedId={view.markedId}
            placeKey={table.placeKey}
            isDimmed={found.isSlow && found.isStale}
            onOpenField={field => offerFieldMenu(layer, view, field)}
            {...table.rowHandlers}
          />
        </Stack>
      )}
      {(hasFailed || isEmpty) && <NoRows view={view} found={found} />}
      {found.isSlow && (
        <View style={styles.progress}>
          <Progress label={t('table.finding')} onCancel={found.stop} />
        </View>
      )}
      {!hasFailed && !isEmpty && (
        <Pager
          page={found.page}
          total={found.total}
          onPage={page => view.update({ page })}
        />
      )}
      {cell && (
        <CellDialog layer={layer} cell={cell} onClose={table.closeCell} />
      )}
      {isAddingField && (
        <AddFieldDialog layer={layer} onClose={() => setIsAddingField(false)} />
      )}
    </Screen>
  )
}

export const TableScreen = withLayer(Table)
