import { useState } from 'react'

import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { editCell } from '/app/domain/table/services/editCell'
import { useTask } from '/app/view/data'
import type { FieldValue } from '/geo/fields'

export interface OpenCell {
  id: number
  formField: FormField
  /** Whole, where the grid may have cut it short. */
  value: FieldValue
}

interface CellEditor {
  entry: Entry
  error: string | null
  isSaving: boolean
  /** Closing was asked for, and would lose what was typed. */
  isAsking: boolean
  change: (entry: Entry) => void
  save: () => void
  close: () => void
}

export const useCellEditor = (
  layer: FeatureLayer,
  { id, formField, value }: OpenCell,
  onClose: () => void
): CellEditor => {
  const [entry, setEntry] = useState(value)
  const [isAsking, setIsAsking] = useState(false)
  const task = useTask()
  const isChanged = entry !== value

  return {
    entry,
    isAsking,
    error: task.error,
    isSaving: task.running,
    change: next => {
      setEntry(next)
      setIsAsking(false)
      task.clearError()
    },
    save: () =>
      void task.run(async () => {
        if (isChanged) await editCell(layer, id, formField, entry)
        onClose()
      }),
    close: () => (isChanged ? setIsAsking(true) : onClose())
  }
}
