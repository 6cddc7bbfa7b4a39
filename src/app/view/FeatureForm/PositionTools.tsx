import Crosshair from 'lucide-react-native/icons/crosshair'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MoveUpRight from 'lucide-react-native/icons/move-up-right'
import Sigma from 'lucide-react-native/icons/sigma'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useState } from 'react'

import { AVERAGE_FIXES } from '/app/domain/position/services/positioning'
import { SettingsShortcut } from '/app/view/Position/SettingsShortcut'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Progress } from '/ui/Progress'
import { Row } from '/ui/Stack'

import { OffsetDialog } from './OffsetDialog'
import type { Position } from './usePosition'

export const PositionTools = ({
  position
}: {
  position: Position
}): ReactElement => {
  const [isOffsetOpen, setOffsetOpen] = useState(false)
  const { positioning, capture, canMeasure, gps } = position

  if (positioning?.mode === 'averaging') {
    const taken = positioning.samples.length
    return (
      <>
        <Progress
          label={t('collecting.position.averaging', {
            taken,
            total: AVERAGE_FIXES
          })}
          fraction={taken / AVERAGE_FIXES}
        />
        <Chip
          icon={Square}
          label={t('collecting.position.stopAveraging')}
          onPress={position.stopAveraging}
        />
      </>
    )
  }

  return (
    <Row wrap>
      {capture && gps.fault !== 'denied' && (
        <>
          <Chip
            icon={LocateFixed}
            label={t('collecting.position.takeFix')}
            disabled={!canMeasure}
            onPress={position.takeFix}
          />
          <Chip
            icon={Sigma}
            label={t('collecting.position.average')}
            disabled={!canMeasure}
            onPress={position.average}
          />
        </>
      )}
      {capture && (
        <Chip
          icon={MoveUpRight}
          label={t('collecting.offset.open')}
          onPress={() => setOffsetOpen(true)}
        />
      )}
      <Chip
        icon={Crosshair}
        label={t('collecting.place.title')}
        onPress={() => position.setPlacing(true)}
      />
      {gps.fault === 'denied' && <SettingsShortcut />}
      {isOffsetOpen && (
        <OffsetDialog
          offset={positioning?.offset ?? null}
          onChange={position.setOffset}
          onClose={() => setOffsetOpen(false)}
        />
      )}
    </Row>
  )
}
