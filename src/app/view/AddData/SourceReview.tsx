import type { ReactElement } from 'react'

import type { PlannedSource } from '/app/domain/importing/models/ImportPlan'
import {
  crsQuestion,
  isTooLargeToStream
} from '/app/domain/importing/services/questions'
import { CrsPicker } from '/app/view/Crs/CrsPicker'
import { useNearPlace } from '/app/view/Crs/useNearPlace'
import type { ReadOptions } from '/engine/jobs/types/importing'
import { WGS84 } from '/geo/crs/wgs84'
import { messageText, t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Section } from '/ui/Section'

import { CsvReview } from './CsvReview'
import { LayerChoice } from './LayerChoice'

interface SourceReviewProps {
  source: PlannedSource
  isOnly: boolean
  onChange: (values: Partial<PlannedSource>) => void
  onPreview: (options: ReadOptions) => void
}

export const SourceReview = ({
  source,
  isOnly,
  onChange,
  onPreview
}: SourceReviewProps): ReactElement => {
  const { fileName, layers, options, csv, sizeBytes } = source
  const near = useNearPlace()
  const question = crsQuestion(source)
  const asksCrs = csv
    ? csv.layout.geometry.kind !== 'none'
    : question || options.crs
  const crsField = asksCrs && (
    <>
      {question && <Notice tone="error" message={messageText(question)} />}
      <CrsPicker
        value={options.crs ?? (question ? null : WGS84)}
        near={near}
        onChange={crs => onChange({ options: { ...options, crs } })}
      />
    </>
  )

  return (
    <Section title={fileName}>
      {isTooLargeToStream(source) && (
        <Notice
          tone="warning"
          message={t('files.addData.large', {
            megabytes: Math.round(sizeBytes / 1e6)
          })}
        />
      )}
      {(layers.length > 1 || !isOnly) && (
        <LayerChoice
          source={source}
          onChange={chosenLayers => onChange({ chosenLayers })}
        />
      )}
      {csv ? (
        <CsvReview
          csv={csv}
          options={options}
          onChange={onPreview}
          crsField={crsField}
        />
      ) : (
        crsField
      )}
    </Section>
  )
}
