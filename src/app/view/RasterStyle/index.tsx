import type { ReactElement } from 'react'

import {
  isRasterLayer,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { modesFor } from '/app/domain/rasters/services/rasterStyle'
import { useOpenProject } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { RampSelect } from '/app/view/Style/RampSelect'
import { useUncoveredLayer } from '/app/view/Style/useUncoveredLayer'
import { t } from '/locales/translate'
import { Segmented } from '/ui/Segmented'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'

import { BandControls } from './BandControls'
import { StretchControls } from './StretchControls'
import { useRasterStyle } from './useRasterStyle'

const RasterStyleSheet = ({ layer }: { layer: RasterLayer }): ReactElement => {
  const editor = useRasterStyle(layer)
  const { style, set, setRamp } = editor
  const modes = modesFor(layer.source.raster)
  useUncoveredLayer(layer)

  return (
    <Sheet steady title={t('styling.title')} subtitle={layer.name}>
      {modes.length > 1 && (
        <Segmented
          label={t('rasters.style.mode')}
          options={modes.map(value => ({
            value,
            label: t(`rasters.style.modes.${value}`)
          }))}
          value={style.mode}
          onChange={mode => set({ mode })}
        />
      )}
      {style.mode === 'palette' ? (
        <Text color="textSecondary">{t('rasters.style.paletteHint')}</Text>
      ) : (
        <>
          <BandControls {...editor} />
          {style.mode === 'ramp' && (
            <RampSelect ramp={layer.style} onChange={setRamp} />
          )}
          <StretchControls {...editor} />
        </>
      )}
    </Sheet>
  )
}

export const RasterStylePanel = ({
  layerId
}: PanelProps['rasterStyle']): ReactElement | undefined => {
  const layer = useOpenProject()
    .layers.filter(isRasterLayer)
    .find(({ id }) => id === layerId)
  return layer && <RasterStyleSheet layer={layer} />
}
