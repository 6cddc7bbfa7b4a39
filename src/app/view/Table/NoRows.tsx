import SearchX from 'lucide-react-native/icons/search-x'
import Table from 'lucide-react-native/icons/table'
import type { ReactElement } from 'react'

import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { toastError } from '/ui/Toast'

import type { TableRows } from './useTableRows'
import type { TableView } from './useTableView'

interface NoRowsProps {
  view: TableView
  found: TableRows
}

/** Why there is nothing to show, and what to do about it. */
export const NoRows = ({ view, found }: NoRowsProps): ReactElement => {
  const { error, isStopped } = found
  const showEveryRow = view.whereSql && (
    <Button
      variant="secondary"
      label={t('table.showEveryRow')}
      onPress={() => void view.showEveryRow().catch(toastError)}
    />
  )

  if (error || isStopped)
    return (
      <EmptyState
        title={t(error ? 'table.failed' : 'table.stopped')}
        message={error ? errorText(error) : undefined}
      >
        <Button label={t('common.retry')} onPress={found.retry} />
        {showEveryRow}
      </EmptyState>
    )

  return view.whereSql ? (
    <EmptyState icon={SearchX} title={t('table.noMatch')}>
      {showEveryRow}
    </EmptyState>
  ) : (
    <EmptyState
      icon={Table}
      title={t('table.noRows')}
      message={t('table.noRowsHint')}
    />
  )
}
