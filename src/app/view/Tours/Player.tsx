import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useEffect, useState } from 'react'

import { useMap, usePanels } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { usePresentation } from '/app/view/Story/presentation'
import { playPath } from '/libs/map/playPath'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { Progress } from '/ui/Progress'
import { Row, Stack } from '/ui/Stack'

export const TourPlayer = ({
  tour
}: PanelProps['tourPlayer']): ReactElement => {
  const map = useMap()
  const { close } = usePanels()
  const [share, setShare] = useState(0)
  usePresentation(null, { restoresCamera: true })
  useEffect(
    () => playPath(map, tour, { onProgress: setShare, onEnd: close }),
    [map, tour, close]
  )

  return (
    <Bar label={tour.name}>
      <Row gap="m">
        <Stack grow>
          <Progress label={tour.name} fraction={share} />
        </Stack>
        <Button icon={Square} label={t('stories.page.stop')} onPress={close} />
      </Row>
    </Bar>
  )
}
