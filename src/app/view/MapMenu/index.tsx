import BookOpen from 'lucide-react-native/icons/book-open'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Database from 'lucide-react-native/icons/database'
import Footprints from 'lucide-react-native/icons/footprints'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Navigation from 'lucide-react-native/icons/navigation'
import Package from 'lucide-react-native/icons/package'
import Puzzle from 'lucide-react-native/icons/puzzle'
import Ruler from 'lucide-react-native/icons/ruler'
import Settings from 'lucide-react-native/icons/settings'
import Share from 'lucide-react-native/icons/share'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import Video from 'lucide-react-native/icons/video'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'

import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'
import { Tiles } from '/ui/Tiles'

export const MapMenu = (): ReactElement => {
  const { replace, close } = usePanels()
  const projectId = useOpenProject().project.id
  const leaveFor: typeof openScreen = (name, props) => {
    close()
    openScreen(name, props)
  }

  return (
    <Sheet title={t('map.more')} size="full">
      <Section title={t('map.groups.field')}>
        <Tiles
          tiles={[
            {
              icon: SquarePlus,
              label: t('map.newLayer'),
              onPress: () => replace('newLayer', {})
            },
            {
              icon: ListChecks,
              label: t('map.observations'),
              onPress: () => replace('observations', {})
            },
            {
              icon: Footprints,
              label: t('map.recordTrack'),
              onPress: () => replace('recordTrack', {})
            },
            {
              icon: Ruler,
              label: t('map.measure'),
              onPress: () => replace('measure', {})
            },
            {
              icon: Navigation,
              label: t('map.goTo'),
              onPress: () => replace('goTo', {})
            },
            {
              icon: CloudOff,
              label: t('map.offlineMaps'),
              onPress: () => replace('offlineMaps', {})
            }
          ]}
        />
      </Section>
      <Section title={t('map.groups.desk')}>
        <Tiles
          tiles={[
            {
              icon: Database,
              label: t('map.sql'),
              onPress: () => leaveFor('sql', { projectId })
            },
            {
              icon: Wrench,
              label: t('map.tools'),
              onPress: () => replace('tools', {})
            },
            {
              icon: Puzzle,
              label: t('plugins.title'),
              onPress: () => leaveFor('plugins', {})
            },
            {
              icon: BookOpen,
              label: t('map.story'),
              onPress: () => replace('story', {})
            },
            {
              icon: Video,
              label: t('map.tour'),
              onPress: () => replace('tours', {})
            }
          ]}
        />
      </Section>
      <Section title={t('map.groups.project')}>
        <Tiles
          tiles={[
            {
              icon: Share,
              label: t('map.export'),
              onPress: () => leaveFor('export', { projectId })
            },
            {
              icon: Package,
              label: t('map.shareProject'),
              onPress: () => leaveFor('sharePackage', { projectId })
            },
            {
              icon: Settings,
              label: t('projects.settings.title'),
              onPress: () => leaveFor('settings', {})
            }
          ]}
        />
      </Section>
    </Sheet>
  )
}
