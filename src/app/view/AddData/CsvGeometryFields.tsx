import type { ReactElement } from 'react'

import type { CsvGeometry, CsvPreview } from '/engine/jobs/types/csv'
import { t } from '/locales/translate'
import { Segmented } from '/ui/Segmented'
import { Select } from '/ui/Select'

interface CsvGeometryFieldsProps {
  csv: CsvPreview
  onChange: (geometry: CsvGeometry) => void
}

const KINDS = ['point', 'shape', 'none'] as const

const firstGuess = (
  { columns }: CsvPreview,
  kind: CsvGeometry['kind']
): CsvGeometry => {
  const [x = 0, y = 0] = columns.flatMap(({ type }, index) =>
    type === 'number' ? [index] : []
  )
  if (kind === 'point') return { kind, x, y }
  return kind === 'shape' ? { kind, column: 0 } : { kind }
}

export const CsvGeometryFields = ({
  csv,
  onChange
}: CsvGeometryFieldsProps): ReactElement => {
  const { geometry } = csv.layout
  const columns = csv.columns.map(({ name }, value) => ({ value, label: name }))

  return (
    <>
      <Segmented
        label={t('files.csv.location')}
        options={KINDS.map(value => ({
          value,
          label: t(`files.csv.kind.${value}`)
        }))}
        value={geometry.kind}
        onChange={kind =>
          kind !== geometry.kind && onChange(firstGuess(csv, kind))
        }
      />
      {geometry.kind === 'point' &&
        (['x', 'y'] as const).map(axis => (
          <Select
            key={axis}
            label={t(`files.csv.${axis}`)}
            options={columns}
            value={geometry[axis]}
            onChange={column => onChange({ ...geometry, [axis]: column })}
          />
        ))}
      {geometry.kind === 'shape' && (
        <Select
          label={t('files.csv.shape')}
          options={columns}
          value={geometry.column}
          onChange={column => onChange({ ...geometry, column })}
        />
      )}
    </>
  )
}
