import { type ReactElement, useState } from 'react'

import { STRETCHES } from '/app/domain/styling/models/Style'
import { t } from '/locales/translate'
import { NumberField } from '/ui/NumberField'
import { Select } from '/ui/Select'
import { Row, Stack } from '/ui/Stack'

import type { RasterStyleEditor } from './useRasterStyle'

type Ends = [number | null, number | null]

/** The map keeps the last range that made sense while the next is typed. */
const ManualRange = ({ style, set }: RasterStyleEditor): ReactElement => {
  const [[low, high], setEnds] = useState<Ends>(style.range)
  const change = ([from, to]: Ends): void => {
    setEnds([from, to])
    if (from !== null && to !== null && from < to) set({ range: [from, to] })
  }
  const isReversed = low !== null && high !== null && low >= high

  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Stack grow>
        <NumberField
          label={t('rasters.style.min')}
          value={low}
          onChange={value => change([value, high])}
        />
      </Stack>
      <Stack grow>
        <NumberField
          label={t('rasters.style.max')}
          value={high}
          error={isReversed ? t('rasters.style.rangeOrder') : undefined}
          onChange={value => change([low, value])}
        />
      </Stack>
    </Row>
  )
}

export const StretchControls = (editor: RasterStyleEditor): ReactElement => {
  const { layer, style, chooseStretch } = editor
  const hasBytes = layer.source.raster.dataType === 'uint8'

  return (
    <>
      <Select
        label={t('rasters.style.stretch')}
        options={STRETCHES.filter(value => value !== 'none' || hasBytes).map(
          value => ({ value, label: t(`rasters.style.stretches.${value}`) })
        )}
        value={style.stretch}
        onChange={chooseStretch}
      />
      {style.stretch === 'manual' && <ManualRange {...editor} />}
    </>
  )
}
