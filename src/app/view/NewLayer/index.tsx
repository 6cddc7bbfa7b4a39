import type { ReactElement } from 'react'

import { TEMPLATE_NAMES } from '/app/domain/collecting/services/templates'
import { CrsPicker } from '/app/view/Crs/CrsPicker'
import { ChipGroup } from '/app/view/FieldInput/ChipGroup'
import { useViewport } from '/app/view/Map/stage'
import { FAMILY_ICONS } from '/app/view/Observations/familyIcons'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import { Notice } from '/ui/Notice'
import { Segmented } from '/ui/Segmented'
import { Sheet } from '/ui/Sheet'
import { Stack } from '/ui/Stack'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

import { PlannedFields } from './PlannedFields'
import { useNewLayer } from './useNewLayer'

const FAMILIES = ['point', 'line', 'polygon'] as const

export const NewLayerPanel = (
  props: CollectingPanels['newLayer']
): ReactElement => {
  const { template, plan, space, nameError, task, ...act } = useNewLayer(props)
  const camera = useViewport()?.camera

  return (
    <Sheet
      size="full"
      title={t('collecting.newLayer.title')}
      footer={
        <Stack grow gap="s">
          {task.error && <Notice tone="error" message={task.error} />}
          <Button
            label={t('common.create')}
            busy={task.running}
            onPress={act.create}
          />
        </Stack>
      }
    >
      <ChipGroup role="radiogroup" label={t('collecting.newLayer.template')}>
        {TEMPLATE_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`collecting.templates.names.${name}`)}
            selected={name === template}
            onPress={() => act.chooseTemplate(name)}
          />
        ))}
      </ChipGroup>
      <TextField
        selectTextOnFocus
        label={t('collecting.newLayer.name')}
        value={plan.name}
        error={nameError}
        onChangeText={name => act.change({ name })}
      />
      <Segmented
        label={t('collecting.newLayer.geometry')}
        options={FAMILIES.map(value => ({
          value,
          label: t(`collecting.families.${value}`),
          icon: FAMILY_ICONS[value]
        }))}
        value={plan.geometryFamily}
        onChange={geometryFamily => act.change({ geometryFamily })}
      />
      <PlannedFields plan={plan} onChange={act.change} />
      <CrsPicker
        value={space.crs}
        near={camera && [camera.lon, camera.lat]}
        onChange={crs => act.setSpace({ ...space, crs })}
      />
      <Switch
        label={t('collecting.newLayer.heights')}
        hint={t('collecting.newLayer.heightsHint')}
        value={space.hasZ}
        onChange={hasZ => act.setSpace({ ...space, hasZ })}
      />
    </Sheet>
  )
}
