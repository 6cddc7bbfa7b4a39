import Archive from 'lucide-react-native/icons/archive'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'

import { t } from '/locales/translate'
import { askChoice } from '/ui/Dialog/prompts'

type Leaving = 'stay' | 'keep' | 'discard'

export const askToLeave = async (): Promise<Leaving> =>
  (await askChoice<Leaving>({
    title: t('collecting.leave.title'),
    options: [
      { value: 'stay', icon: Pencil, title: t('collecting.leave.stay') },
      { value: 'keep', icon: Archive, title: t('collecting.leave.keep') },
      {
        value: 'discard',
        icon: Trash,
        title: t('common.discard'),
        danger: true
      }
    ]
  })) ?? 'stay'
