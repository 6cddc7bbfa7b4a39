import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { useTheme } from '/app/theme'

/** A folded field map with a parcel, a walked track and its points. */
export const SurveyPicture = (): ReactElement => {
  const { colors } = useTheme()

  return (
    <Svg aria-hidden width={216} height={156} viewBox="0 0 216 156">
      <Path
        d="M12 40l64-16 64 16 64-16v108l-64 16-64-16-64 16z"
        fill={colors.paper}
      />
      <Path d="M76 24l64 16v108l-64-16z" fill={colors.primarySoft} />
      <Path
        d="M12 40l64-16 64 16 64-16v108l-64 16-64-16-64 16z"
        fill="none"
        stroke={colors.fieldBorder}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M152 92l34-12 6 34-36 14z"
        fill={colors.successSoft}
        stroke={colors.success}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M34 118c14-4 10-34 30-36s24 22 46-6"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 7"
      />
      <Circle cx={34} cy={118} r={6} fill={colors.primary} />
      <Circle cx={64} cy={82} r={6} fill={colors.primary} />
      <Path
        d="M112 72c-14-16-22-27-22-40a22 22 0 0144 0c0 13-8 24-22 40z"
        fill={colors.primary}
      />
      <Circle cx={112} cy={32} r={8} fill={colors.onPrimary} />
    </Svg>
  )
}
