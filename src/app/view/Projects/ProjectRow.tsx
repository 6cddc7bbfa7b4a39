import { formatDistanceToNow } from 'date-fns'
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import MapIcon from 'lucide-react-native/icons/map'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import type { ProjectSummary } from '/app/domain/projects/models/Project'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { ListItem } from '/ui/List'

interface ProjectRowProps {
  project: ProjectSummary
  onOpen: () => void
  onMore: () => void
}

const describe = ({
  fault,
  layerCount,
  updatedAt,
  unsentEdits
}: ProjectSummary): string => {
  if (fault) return t(`projects.fault.${fault}`)
  const summary = `${t('projects.layerCount', { count: layerCount })} · ${formatDistanceToNow(updatedAt, { addSuffix: true })}`
  return unsentEdits > 0
    ? `${summary}\n${t('projects.unsent', { count: unsentEdits })}`
    : summary
}

export const ProjectRow = ({
  project,
  onOpen,
  onMore
}: ProjectRowProps): ReactElement => (
  <ListItem
    icon={project.fault ? TriangleAlert : MapIcon}
    title={project.name}
    subtitle={describe(project)}
    onPress={onOpen}
    trailing={
      <IconButton
        icon={Ellipsis}
        label={t('common.moreFor', { name: project.name })}
        onPress={onMore}
      />
    }
  />
)
