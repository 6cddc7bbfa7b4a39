import { useQuery } from '@tanstack/react-query'
import ImageOff from 'lucide-react-native/icons/image-off'
import { type ReactElement, useState } from 'react'
import { Image, View } from 'react-native'

import { photoPath } from '/app/domain/photos/services'
import { useStyles } from '/app/theme'
import { files } from '/libs/files'
import { photos } from '/libs/photos'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

interface PhotoProps {
  projectId: string
  name: string
  /** A thumbnail's side. Without it, the whole photo fills the room that it is given. */
  size?: number
}

export const Photo = ({ projectId, name, size }: PhotoProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const path = photoPath(projectId, name)
  const [brokenPath, setBrokenPath] = useState<string | null>(null)
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', path, Boolean(size)],
    queryFn: () => (size ? photos.thumbnailUri(path) : files.uri(path))
  })
  const isBroken = isError || brokenPath === path

  return (
    <View
      style={[
        styles.frame,
        size ? { width: size, height: size } : styles.stage
      ]}
    >
      {isBroken && <Icon glyph={ImageOff} color="textSecondary" />}
      {isBroken && !size && <Text>{t('collecting.photos.broken')}</Text>}
      {!isBroken && uri && (
        <Image
          source={{ uri }}
          alt={size ? undefined : t('collecting.photos.full')}
          resizeMode={size ? 'cover' : 'contain'}
          // Android would otherwise decode only as many pixels as the unzoomed view has.
          resizeMethod={size ? 'resize' : 'none'}
          style={styles.image}
          onError={() => setBrokenPath(path)}
        />
      )}
    </View>
  )
}
