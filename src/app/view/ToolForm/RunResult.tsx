import type { ReactElement } from 'react'

import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import type { Tool } from '/app/domain/tools/models/Tool'
import { useLayerQuery } from '/app/view/data'
import { t } from '/locales/translate'
import { Facts } from '/ui/Facts'
import { Notice } from '/ui/Notice'

interface RunResultProps {
  tool: Tool
  layer: Layer
}

export const RunResult = ({ tool, layer }: RunResultProps): ReactElement => {
  const { data } = useLayerQuery(layer, ['findings'], async () =>
    isFeatureLayer(layer) && tool.readFindings ? tool.readFindings(layer) : null
  )
  const { name, table } = layer

  return (
    <>
      <Notice
        tone="success"
        message={
          table
            ? t('tools.result.features', { name, count: table.featureCount })
            : t('tools.result.raster', { name })
        }
      />
      {data?.warning && <Notice tone="warning" message={data.warning} />}
      {!!data?.facts.length && <Facts facts={data.facts} />}
    </>
  )
}
