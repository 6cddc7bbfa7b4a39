import { type ReactElement, useState } from 'react'

import { CrsDialog } from '/app/view/Crs/CrsDialog'
import { updateSettings } from '/app/view/data'
import { formatCoordinates, type Notation, NOTATIONS } from '/geo/coordinates'
import { crsLabel } from '/geo/crs/crsLabel'
import { t } from '/locales/translate'
import { Select } from '/ui/Select'

import { EXAMPLE_PLACE } from './useCoordinateField'
import { useCoordinateFormat } from './useCoordinateFormat'

export const CoordinateSettings = (): ReactElement => {
  const format = useCoordinateFormat()
  const [isChoosingGrid, setIsChoosingGrid] = useState(false)
  const grid = typeof format === 'string' ? null : format

  return (
    <>
      <Select<Notation | 'grid'>
        label={t('find.format.label')}
        options={[
          ...NOTATIONS.map(value => ({
            value,
            label: t(`find.format.${value}`),
            detail: formatCoordinates(EXAMPLE_PLACE, value)
          })),
          {
            value: 'grid',
            label: grid ? crsLabel(grid) : t('find.format.grid'),
            detail: t('find.format.gridHint')
          }
        ]}
        value={typeof format === 'string' ? format : 'grid'}
        onChange={value =>
          value === 'grid'
            ? setIsChoosingGrid(true)
            : updateSettings({ coordinateFormat: value })
        }
      />
      {isChoosingGrid && (
        <CrsDialog
          chosenCode={grid?.code}
          onClose={() => setIsChoosingGrid(false)}
          onChoose={({ code }) => {
            setIsChoosingGrid(false)
            if (code) updateSettings({ coordinateFormat: code })
          }}
        />
      )}
    </>
  )
}
