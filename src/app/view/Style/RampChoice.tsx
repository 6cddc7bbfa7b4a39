import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'

import { recolor } from '/app/domain/styling/services/classify'
import { rampColors, RAMPS } from '/app/domain/styling/services/ramps'
import { RampStrip } from '/app/view/Legend/RampStrip'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Select } from '/ui/Select'
import { Row, Stack } from '/ui/Stack'

import type { EditorProps } from './controls'

export const RampChoice = ({
  editor: { style, set }
}: EditorProps): ReactElement => {
  const { rampName, rampReversed, renderer } = style
  const palettes = RAMPS.filter(({ kind }) => kind === 'qualitative')
  const scales = RAMPS.filter(({ kind }) => kind !== 'qualitative')

  return (
    <Row>
      <Stack grow>
        <Select
          label={t('styling.ramp')}
          value={rampName}
          options={(renderer === 'categorized'
            ? [...palettes, ...scales]
            : scales
          ).map(({ name, kind, colorBlindSafe }) => ({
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
          }))}
          onChange={name => set(recolor({ ...style, rampName: name }), name)}
        />
      </Stack>
      <IconButton
        icon={ArrowLeftRight}
        label={t('styling.reverse')}
        active={rampReversed}
        onPress={() =>
          set(recolor({ ...style, rampReversed: !rampReversed }), 'reverse')
        }
      />
    </Row>
  )
}
