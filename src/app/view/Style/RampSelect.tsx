import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'

import type { Style } from '/app/domain/styling/models/Style'
import { rampColors, RAMPS } from '/app/domain/styling/services/ramps'
import { RampStrip } from '/app/view/Legend/RampStrip'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Select } from '/ui/Select'
import { Row, Stack } from '/ui/Stack'

type ChosenRamp = Pick<Style, 'rampName' | 'rampReversed'>

interface RampSelectProps {
  ramp: ChosenRamp
  /** Offers the palettes for categories too. */
  hasPalettes?: boolean
  onChange: (changes: Partial<ChosenRamp>) => void
}

export const RampSelect = ({
  ramp: { rampName, rampReversed },
  hasPalettes,
  onChange
}: RampSelectProps): ReactElement => {
  const palettes = RAMPS.filter(({ kind }) => kind === 'qualitative')
  const scales = RAMPS.filter(({ kind }) => kind !== 'qualitative')

  return (
    <Row>
      <Stack grow>
        <Select
          label={t('styling.ramp')}
          value={rampName}
          options={(hasPalettes ? [...palettes, ...scales] : scales).map(
            ({ name, kind, colorBlindSafe }) => ({
              value: name,
              label: t(`styling.ramps.${name}`),
              detail: [
                t(`styling.rampKinds.${kind}`),
                colorBlindSafe && t('styling.colorBlindSafe')
              ]
                .filter(Boolean)
                .join(' · '),
              leading: (
                <RampStrip
                  colors={rampColors({ rampName: name, rampReversed }, 7)}
                  width={84}
                />
              )
            })
          )}
          onChange={name => onChange({ rampName: name })}
        />
      </Stack>
      <IconButton
        icon={ArrowLeftRight}
        label={t('styling.reverse')}
        active={rampReversed}
        onPress={() => onChange({ rampReversed: !rampReversed })}
      />
    </Row>
  )
}
