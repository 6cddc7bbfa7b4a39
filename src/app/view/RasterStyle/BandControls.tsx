import { type ReactElement, useMemo } from 'react'

import { bandNames } from '/app/domain/rasters/models/RasterLayer'
import type { RasterStyle } from '/app/domain/styling/models/Style'
import { t } from '/locales/translate'
import { Select } from '/ui/Select'

import type { RasterStyleEditor } from './useRasterStyle'

const CHANNELS = ['red', 'green', 'blue'] as const

export const BandControls = ({
  layer,
  style: { mode, rgb, band },
  set
}: RasterStyleEditor): ReactElement | ReactElement[] | null => {
  const { raster } = layer.source
  const options = useMemo(
    () => bandNames(raster).map((label, value) => ({ value, label })),
    [raster]
  )

  if (mode === 'rgb') {
    return CHANNELS.map((channel, index) => (
      <Select
        key={channel}
        label={t(`rasters.style.${channel}`)}
        options={options}
        value={rgb[index] ?? null}
        onChange={chosen =>
          set({
            rgb: rgb.map((other, at) =>
              at === index ? chosen : other
            ) as RasterStyle['rgb']
          })
        }
      />
    ))
  }
  return options.length > 1 ? (
    <Select
      label={t('rasters.style.band')}
      options={options}
      value={band}
      onChange={chosen => set({ band: chosen })}
    />
  ) : null
}
