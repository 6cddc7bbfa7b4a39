import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { changeLayer } from '/app/view/data'
import type { TerrainEncoding } from '/geo/solids/Solid'
import { t } from '/locales/translate'
import { Segmented } from '/ui/Segmented'
import { Switch } from '/ui/Switch'

const TILE_ENCODINGS = ['mapbox', 'terrarium'] as const

export const TerrainFields = ({ layer }: { layer: Layer }): ReactElement => {
  const { style, source } = layer
  const choose = (terrain?: TerrainEncoding): void =>
    changeLayer(layer, { style: { ...style, terrain } })
  const likely = /terrarium/i.test(source.uri) ? 'terrarium' : 'mapbox'

  return (
    <>
      <Switch
        label={t('scene.terrain.label')}
        value={style.terrain !== undefined}
        onChange={isOn =>
          choose(isOn ? (source.tiles ? likely : 'values') : undefined)
        }
      />
      {style.terrain && style.terrain !== 'values' && (
        <Segmented
          label={t('scene.terrain.encoding')}
          options={TILE_ENCODINGS.map(value => ({
            value,
            label: t(`scene.terrain.${value}`)
          }))}
          value={style.terrain}
          onChange={choose}
        />
      )}
    </>
  )
}
