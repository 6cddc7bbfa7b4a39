import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import type { QueryResult } from '/app/domain/sql/models/QueryResult'
import { readResultPage, resultFields } from '/app/domain/sql/services/results'
import type { TableRow } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'

const NO_ROWS: TableRow[] = []

interface ResultPage {
  fields: FieldDefinition[]
  rows: TableRow[]
  error: unknown
  page: number
  setPage: (page: number) => void
}

export const useResultPage = (result: QueryResult): ResultPage => {
  const [page, setPage] = useState(0)
  const { data: rows = NO_ROWS, error } = useQuery({
    queryKey: ['sqlResult', result.path, page],
    queryFn: () => readResultPage(result, page),
    placeholderData: keepPreviousData
  })
  const fields = useMemo(() => resultFields(result), [result])
  return { fields, rows, error, page, setPage }
}
