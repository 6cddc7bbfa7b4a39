import { useCallback, useRef, useState } from 'react'

import type { FormState } from '/app/domain/collecting/models/FormState'
import { storeFormDraft } from '/app/domain/collecting/services/formDrafts'
import { beginForm } from '/app/domain/collecting/services/openForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Positioning } from '/app/domain/position/services/positioning'
import { errorText } from '/locales/translate'

export interface FormStore {
  state: FormState
  /** Why the latest change could not be stored. */
  draftError: string | null
  /** A change by the user. Resolves once it is stored. */
  edit: (change?: (state: FormState) => Partial<FormState>) => Promise<void>
  /** A change by the receiver, which alone starts no draft. */
  follow: (change: (positioning: Positioning) => Positioning) => void
  /** Takes no more changes, so that none brings back a draft that was saved or discarded. */
  freeze: () => FormState
  thaw: (next?: FormState) => void
}

/** A form's state, stored as a draft at every change. */
export const useFormState = (
  { id, projectId, table }: FeatureLayer,
  opened: FormState
): FormStore => {
  const [state, setState] = useState(opened)
  const [draftError, setDraftError] = useState<string | null>(null)
  const latest = useRef({ state, isFrozen: false }).current

  const put = useCallback(
    async (next: FormState): Promise<void> => {
      if (latest.isFrozen) return
      setState((latest.state = next))
      if (!next.isChanged) return
      await storeFormDraft({ id, projectId }, next).then(
        () => setDraftError(null),
        error => setDraftError(errorText(error))
      )
    },
    [id, projectId, latest]
  )

  const edit = useCallback<FormStore['edit']>(
    change => {
      const begun = beginForm(table, latest.state)
      return put({ ...begun, ...change?.(begun) })
    },
    [table, latest, put]
  )

  const follow = useCallback<FormStore['follow']>(
    change => {
      const before = latest.state.positioning
      const positioning = before && change(before)
      if (positioning !== before) void put({ ...latest.state, positioning })
    },
    [latest, put]
  )

  return {
    state,
    draftError,
    edit,
    follow,
    freeze: () => {
      latest.isFrozen = true
      return beginForm(table, latest.state)
    },
    thaw: next => {
      latest.isFrozen = false
      if (next) setState((latest.state = next))
    }
  }
}
