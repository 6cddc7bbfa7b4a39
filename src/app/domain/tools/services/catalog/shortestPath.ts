import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'
import {
  lengthText,
  readFigures
} from '/app/domain/tools/services/outputFigures'
import { t } from '/locales/translate'

const FIGURES = [
  ['length', 'length_m'],
  ['startGap', 'start_gap_m'],
  ['endGap', 'end_gap_m']
] as const

export const shortestPath = defineTool({
  id: 'shortestPath',
  group: 'network',
  name: 'tools.shortestPath.name',
  summary: 'tools.shortestPath.summary',
  params: {
    layer: {
      kind: 'features',
      label: 'tools.shortestPath.lines',
      families: ['line']
    },
    start: { kind: 'place', label: 'tools.shortestPath.start' },
    end: { kind: 'place', label: 'tools.shortestPath.end' }
  },
  onDevice: ({ layer, start, end }, options) =>
    runFeatureTool('shortestPath', [layer], { start, end }, options),
  present: ({ style }) => ({ style: { ...style, lineWidth: 5 } }),
  readFindings: async layer => {
    const figure = await readFigures(layer)
    return {
      facts: FIGURES.map(([label, field]) => ({
        label: t(`tools.shortestPath.${label}`),
        value: lengthText(figure(field))
      }))
    }
  }
})
