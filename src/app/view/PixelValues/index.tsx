import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import {
  type RasterLayer,
  rastersAt
} from '/app/domain/rasters/models/RasterLayer'
import { readPixelValues } from '/app/domain/rasters/services/pixelValues'
import { useOpenProject } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import type { LonLat } from '/geo/types'
import { errorText, t } from '/locales/translate'
import { Facts } from '/ui/Facts'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'

import { usePixelMark } from './usePixelMark'

interface LayerPixelProps {
  layer: RasterLayer
  lonLat: LonLat
}

const LayerPixel = ({ layer, lonLat }: LayerPixelProps): ReactElement => {
  const { data, error, isPending } = useQuery({
    queryKey: ['pixel', layer.sourceId, layer.style.raster, lonLat],
    queryFn: () => readPixelValues(layer, lonLat)
  })

  return (
    <Section title={layer.name}>
      {isPending && <Progress label={t('rasters.pixel.reading')} />}
      {error && <Notice tone="error" message={errorText(error)} />}
      {data && (
        <Facts
          facts={[
            ...data.values,
            {
              label: t('rasters.pixel.place'),
              value: `${data.column}, ${data.row}`
            }
          ]}
        />
      )}
    </Section>
  )
}

export const PixelValuesPanel = ({
  lonLat
}: PanelProps['pixel']): ReactElement => {
  const layers = rastersAt(useOpenProject().layers, lonLat)
  const place = usePixelMark(lonLat)

  return (
    <Sheet title={t('rasters.pixel.title')} subtitle={place}>
      {layers.map(layer => (
        <LayerPixel key={layer.id} layer={layer} lonLat={lonLat} />
      ))}
    </Sheet>
  )
}
