import { type ReactElement, useCallback, useState } from 'react'

import type { Entry } from '/app/domain/collecting/models/Answer'
import { defaultEntries } from '/app/domain/collecting/services/defaults'
import type { FormSource } from '/app/domain/collecting/services/layerForm'
import { useSettings } from '/app/view/data'
import { FormItems } from '/app/view/FeatureForm/FormItems'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'

export const FormPreview = ({
  source
}: {
  source: FormSource
}): ReactElement => {
  const { collectorName } = useSettings()
  const [entries, setEntries] = useState(() =>
    defaultEntries(source, {
      now: new Date(),
      collectorName,
      last: {},
      highest: {}
    })
  )
  const setEntry = useCallback(
    (fieldId: string, entry: Entry) =>
      setEntries(before => ({ ...before, [fieldId]: entry })),
    []
  )
  return (
    <>
      <Notice message={t('collecting.designer.previewNote')} />
      <FormItems
        source={source}
        entries={entries}
        showsAllErrors={false}
        onChange={setEntry}
      />
    </>
  )
}
