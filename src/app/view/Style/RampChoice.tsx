import type { ReactElement } from 'react'

import { recolor } from '/app/domain/styling/services/classify'

import type { EditorProps } from './controls'
import { RampSelect } from './RampSelect'

export const RampChoice = ({
  editor: { style, set }
}: EditorProps): ReactElement => (
  <RampSelect
    ramp={style}
    hasPalettes={style.renderer === 'categorized'}
    onChange={changes =>
      set(recolor({ ...style, ...changes }), changes.rampName ?? 'reverse')
    }
  />
)
