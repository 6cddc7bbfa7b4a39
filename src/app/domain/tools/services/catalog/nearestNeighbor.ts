import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'
import {
  figureText,
  lengthText,
  readFigures
} from '/app/domain/tools/services/outputFigures'
import { t } from '/locales/translate'

const Z_AT_95_PERCENT = 1.96

const patternOf = (z: number): string | null => {
  if (Number.isNaN(z)) return null
  if (Math.abs(z) < Z_AT_95_PERCENT) return t('tools.nearestNeighbor.random')
  return t(`tools.nearestNeighbor.${z < 0 ? 'clustered' : 'dispersed'}`)
}

export const nearestNeighbor = defineTool({
  id: 'nearestNeighbor',
  group: 'statistics',
  name: 'tools.nearestNeighbor.name',
  summary: 'tools.nearestNeighbor.summary',
  params: {
    layer: {
      kind: 'features',
      label: 'tools.params.points',
      hint: 'tools.nearestNeighbor.hint',
      families: ['point']
    }
  },
  onDevice: ({ layer }, options) =>
    runFeatureTool('nearestNeighbor', [layer], {}, options),
  present: ({ style }) => ({
    style: { ...style, fillOpacity: 0.1, outlineWidth: 2 }
  }),
  readFindings: async layer => {
    const figure = await readFigures(layer)
    const values = [
      ['pattern', patternOf(figure('z_score'))],
      ['index', figureText(figure('nn_index'))],
      ['zScore', figureText(figure('z_score'))],
      ['observed', lengthText(figure('observed_m'))],
      ['expected', lengthText(figure('expected_m'))]
    ] as const
    return {
      facts: values.map(([label, value]) => ({
        label: t(`tools.nearestNeighbor.${label}`),
        value
      }))
    }
  }
})
