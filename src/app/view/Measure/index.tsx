import Crosshair from 'lucide-react-native/icons/crosshair'
import Eraser from 'lucide-react-native/icons/eraser'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'

import { MEASURE_KINDS } from '/app/domain/measuring/services/measurement'
import { usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Segmented } from '/ui/Segmented'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { useMeasure } from './useMeasure'

export const MeasurePanel = (): ReactElement => {
  const { close } = usePanels()
  const {
    kind,
    setKind,
    total,
    detail,
    hasPoints,
    addAtCrosshair,
    addTyped,
    undo,
    clear
  } = useMeasure()

  return (
    <Bar label={t('find.measure.title')}>
      <Row gap="xs">
        <IconButton icon={X} label={t('common.close')} onPress={close} />
        <Stack grow gap="none" role="status" aria-live="polite">
          <Text variant="title">{total}</Text>
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        </Stack>
        <IconButton
          icon={Undo}
          label={t('common.undo')}
          disabled={!hasPoints}
          onPress={undo}
        />
        <IconButton
          icon={Eraser}
          label={t('common.clear')}
          disabled={!hasPoints}
          onPress={clear}
        />
      </Row>
      <Segmented
        label={t('find.measure.title')}
        options={MEASURE_KINDS.map(value => ({
          value,
          label: t(`find.measure.${value}`)
        }))}
        value={kind}
        onChange={setKind}
      />
      <Row>
        <Button
          grow
          variant="secondary"
          icon={Keyboard}
          label={t('find.measure.type')}
          onPress={addTyped}
        />
        <Button
          grow
          icon={Crosshair}
          label={t('find.measure.add')}
          onPress={addAtCrosshair}
        />
      </Row>
    </Bar>
  )
}
