import type { ReactElement, ReactNode } from 'react'

import { ENCODINGS } from '/constants/encodings'
import type { CsvOptions, CsvPreview } from '/engine/jobs/types/csv'
import type { ReadOptions } from '/engine/jobs/types/importing'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Section } from '/ui/Section'
import { Select } from '/ui/Select'

import { CsvGeometryFields } from './CsvGeometryFields'
import { CsvTable } from './CsvTable'

interface CsvReviewProps {
  csv: CsvPreview
  options: ReadOptions
  crsField: ReactNode
  onChange: (options: ReadOptions) => void
}

const MARKS = {
  ',': 'comma',
  ';': 'semicolon',
  '\t': 'tab',
  '|': 'bar',
  '.': 'point'
} as const
const HEADER_ROWS = Array.from({ length: 31 }, (_, row) => row)

const markOptions = <Mark extends keyof typeof MARKS>(
  marks: Mark[]
): { value: Mark; label: string }[] =>
  marks.map(value => {
    const name: (typeof MARKS)[keyof typeof MARKS] = MARKS[value]
    return { value, label: t(`files.csv.mark.${name}`) }
  })

const encodingOptions = (
  current: string
): { value: string; label: string; detail?: string }[] => [
  ...(current in ENCODINGS ? [] : [{ value: current, label: current }]),
  ...Object.entries(ENCODINGS).map(([value, script]) => ({
    value,
    label: `${t(`files.encoding.${script}`)} (${value})`
  }))
]

export const CsvReview = ({
  csv,
  options,
  crsField,
  onChange
}: CsvReviewProps): ReactElement => {
  const { layout, encoding, ambiguousDate } = csv
  const change = (values: CsvOptions): void =>
    onChange({ ...options, csv: { ...options.csv, ...values } })

  return (
    <>
      <CsvTable {...csv} />
      {ambiguousDate && (
        <>
          {options.csv?.dayFirst === undefined && (
            <Notice
              tone="warning"
              message={t('files.csv.dateQuestion', { date: ambiguousDate })}
            />
          )}
          <Select
            label={t('files.csv.dateOrder')}
            options={[
              { value: true, label: t('files.csv.dayFirst') },
              { value: false, label: t('files.csv.monthFirst') }
            ]}
            value={options.csv?.dayFirst ?? null}
            onChange={dayFirst => change({ dayFirst })}
          />
        </>
      )}
      <Section title={t('files.csv.location')}>
        <CsvGeometryFields
          csv={csv}
          onChange={geometry => change({ geometry })}
        />
        {crsField}
      </Section>
      <Section title={t('files.csv.reading')}>
        <Select
          label={t('files.csv.encoding')}
          options={encodingOptions(encoding)}
          value={encoding}
          onChange={chosen => onChange({ ...options, encoding: chosen })}
        />
        <Select<string>
          label={t('files.csv.delimiter')}
          options={markOptions([',', ';', '\t', '|'])}
          value={layout.delimiter}
          onChange={delimiter =>
            change({ delimiter, headerRow: undefined, geometry: undefined })
          }
        />
        <Select
          label={t('files.csv.decimalMark')}
          options={markOptions(['.', ','])}
          value={layout.decimalMark}
          onChange={decimalMark => change({ decimalMark })}
        />
        <Select
          label={t('files.csv.headerRow')}
          options={HEADER_ROWS.map(row => ({
            value: row,
            label: row === 0 ? t('common.none') : t('files.csv.row', { row })
          }))}
          value={layout.headerRow}
          onChange={headerRow => change({ headerRow, geometry: undefined })}
        />
      </Section>
    </>
  )
}
