import type { Param } from '/app/domain/tools/models/Param'

export const ANY_SHAPES = {
  kind: 'features',
  label: 'tools.params.layer',
  families: ['point', 'line', 'polygon', 'mixed']
} as const satisfies Param

export const POLYGONS = {
  kind: 'features',
  families: ['polygon', 'mixed']
} as const
