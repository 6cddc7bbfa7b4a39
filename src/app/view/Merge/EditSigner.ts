import { useEffect } from 'react'

import { setEditAuthor } from '/app/domain/changes/services/editAuthor'
import { useSettings } from '/app/view/data/useSettings'

/** Puts the collector's name on edits and packages, so that a merge can say whose version is whose. */
export const EditSigner = (): null => {
  const { collectorName } = useSettings()
  useEffect(() => setEditAuthor(collectorName), [collectorName])
  return null
}
