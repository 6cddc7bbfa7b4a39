import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'

import { usePanels } from '/app/view/Map/stage'
import type { FindPanels } from '/app/view/routes/find'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Facts } from '/ui/Facts'
import { Sheet } from '/ui/Sheet'

import { usePlace } from './usePlace'

export const PlacePanel = ({
  lonLat,
  name
}: FindPanels['place']): ReactElement => {
  const { open } = usePanels()

  return (
    <Sheet
      title={name ?? t('find.coordinates.label')}
      footer={
        <Button
          grow
          icon={Navigation}
          label={t('find.goTo')}
          onPress={() => open('goTo', { target: lonLat })}
        />
      }
    >
      <Facts facts={usePlace(lonLat)} />
    </Sheet>
  )
}
