import type { FormItem } from '/app/domain/collecting/models/Form'
import { t } from '/locales/translate'

/** An item's rules in a few words, such as "Integer · Required · The next number". */
export const itemSummary = (item: FormItem): string =>
  [
    ...(item.kind === 'section'
      ? [t('collecting.designer.section')]
      : [
          t(`collecting.widgetNames.${item.widget}`),
          item.required && t('collecting.designer.required'),
          item.defaultKind !== 'none' &&
            t(`collecting.defaults.${item.defaultKind}`)
        ]),
    item.showIf && t('collecting.designer.conditional')
  ]
    .filter(Boolean)
    .join(' · ')
