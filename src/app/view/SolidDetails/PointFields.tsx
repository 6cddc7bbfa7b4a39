import type { ReactElement } from 'react'

import { POINT_COLORINGS, type PointCloud } from '/geo/solids/Solid'
import { t } from '/locales/translate'
import { Segmented } from '/ui/Segmented'
import { Slider } from '/ui/Slider'
import { Text } from '/ui/Text'

import type { LookProps } from './PlaceFields'

export const PointFields = ({
  cloud,
  look,
  onChange
}: LookProps & { cloud: PointCloud }): ReactElement => (
  <>
    <Text variant="label" color="textSecondary">
      {t('scene.coloring.label')}
    </Text>
    <Segmented
      label={t('scene.coloring.label')}
      options={POINT_COLORINGS.filter(
        value => value !== 'color' || cloud.hasColor
      ).map(value => ({ value, label: t(`scene.coloring.${value}`) }))}
      value={look.coloring}
      onChange={coloring => onChange({ coloring })}
    />
    <Slider
      label={t('scene.pointSize')}
      min={1}
      max={12}
      value={look.pointSize}
      onChange={pointSize => onChange({ pointSize })}
    />
  </>
)
