import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Calculator from 'lucide-react-native/icons/calculator'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Funnel from 'lucide-react-native/icons/funnel'
import ListRestart from 'lucide-react-native/icons/list-restart'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'

import {
  checkFieldName,
  deleteField,
  renameField
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { openScreen } from '/app/view/navigation'
import type { FieldDefinition } from '/geo/fields'
import { errorText, t } from '/locales/translate'
import { askChoice, askText, confirm } from '/ui/Dialog/prompts'
import type { Glyph } from '/ui/Icon'
import { toastError } from '/ui/Toast'

import type { TableView } from './useTableView'

interface MenuEntry {
  title: string
  icon: Glyph
  value: () => unknown
  danger?: boolean
  disabled?: boolean
}

const offer = (
  title: string,
  message: string | undefined,
  entries: (MenuEntry | false)[]
): void =>
  void askChoice({ title, message, options: entries.filter(entry => !!entry) })
    .then(act => act?.())
    .catch(toastError)

const rename = async (
  layer: FeatureLayer,
  field: FieldDefinition
): Promise<void> => {
  const others = layer.table.fields.filter(({ id }) => id !== field.id)
  const name = await askText({
    title: t('table.menu.renameField'),
    label: t('table.fieldName'),
    action: t('common.rename'),
    initial: field.name,
    check: text => {
      try {
        checkFieldName(text, others)
        return null
      } catch (error) {
        return errorText(error)
      }
    }
  })
  if (name && name !== field.name) await renameField(layer, field.id, name)
}

const remove = async (
  layer: FeatureLayer,
  { id, name }: FieldDefinition
): Promise<void> => {
  const isSure = await confirm({
    title: t('table.deleteTitle', { name }),
    message: t('table.deleteMessage'),
    action: t('common.delete'),
    danger: true
  })
  if (isSure) await deleteField(layer, id)
}

const fieldTools = (layer: FeatureLayer, fieldId?: string): MenuEntry[] => {
  const route = { projectId: layer.projectId, layerId: layer.id, fieldId }
  const hasNoField = layer.table.fields.length === 0
  return [
    {
      title: t('table.statistics.title'),
      icon: ChartColumn,
      disabled: hasNoField,
      value: () => openScreen('fieldStatistics', route)
    },
    {
      title: t('table.calculate.title'),
      icon: Calculator,
      disabled: hasNoField || !layer.editable,
      value: () => openScreen('calculateField', route)
    }
  ]
}

export const offerFieldMenu = (
  layer: FeatureLayer,
  view: TableView,
  field: FieldDefinition
): void => {
  const { id: fieldId } = field
  const { projectId, id: layerId, editable } = layer
  const sorting = (descending: boolean): MenuEntry | false =>
    !(
      view.sort?.fieldId === fieldId && view.sort.descending === descending
    ) && {
      title: t(descending ? 'table.menu.descending' : 'table.menu.ascending'),
      icon: descending ? ArrowDown : ArrowUp,
      value: () => view.update({ sort: { fieldId, descending } })
    }

  offer(field.name, t(`table.types.${field.type}`), [
    sorting(false),
    sorting(true),
    view.sort?.fieldId === fieldId && {
      title: t('table.menu.unsorted'),
      icon: ListRestart,
      value: () => view.update({ sort: null })
    },
    {
      title: t('table.menu.filterBy'),
      icon: Funnel,
      value: () => openScreen('tableFilter', { projectId, layerId, fieldId })
    },
    ...fieldTools(layer, fieldId),
    editable && {
      title: t('table.menu.renameField'),
      icon: Pencil,
      value: () => rename(layer, field)
    },
    editable && {
      title: t('table.menu.deleteField'),
      icon: Trash,
      danger: true,
      value: () => remove(layer, field)
    }
  ])
}

export const offerTableMenu = (
  layer: FeatureLayer,
  { whereSql: filterSql }: TableView,
  addField: () => void
): void => {
  const { projectId, id: layerId, editable } = layer
  offer(layer.name, editable ? undefined : t(lockedKey(layer)), [
    {
      title: t('table.menu.addField'),
      icon: Plus,
      disabled: !editable,
      value: addField
    },
    ...fieldTools(layer),
    {
      title: t(filterSql ? 'table.menu.exportRows' : 'table.menu.export'),
      icon: Share,
      value: () => openScreen('export', { projectId, layerId, filterSql })
    }
  ])
}
