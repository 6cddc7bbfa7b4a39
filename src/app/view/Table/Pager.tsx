import ChevronFirst from 'lucide-react-native/icons/chevron-first'
import ChevronLast from 'lucide-react-native/icons/chevron-last'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'

import { PAGE_SIZE } from '/app/domain/table/models/TableView'
import { useStyles } from '/app/theme'
import { MOST_CHROME_SCALE } from '/app/theme'
import { t } from '/locales/translate'
import { askText } from '/ui/Dialog/prompts'
import { IconButton } from '/ui/IconButton'
import { Row } from '/ui/Stack'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'
import { countText } from './valueText'

interface PagerProps {
  /** From 0. */
  page: number
  total: number | null
  onPage: (page: number) => void
}

const pageNumberIn = (text: string): number =>
  /^\s*\d+([\s,.'’]\d{3})*\s*$/.test(text) ? Number(text.replace(/\D/g, '')) : 0

export const Pager = ({ page, total, onPage }: PagerProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const pages = Math.max(1, Math.ceil((total ?? Infinity) / PAGE_SIZE))
  const values = { page: countText(page + 1), pages: countText(pages) }
  const isLast = page + 1 >= pages

  const jump = async (): Promise<void> => {
    const typed = await askText({
      title: t('table.pager.jump'),
      label: t('table.pager.number'),
      action: t('table.pager.go'),
      check: text =>
        pageNumberIn(text) >= 1 && pageNumberIn(text) <= pages
          ? null
          : t('table.pager.range', values)
    })
    if (typed) onPage(pageNumberIn(typed) - 1)
  }

  return (
    <Row gap="none" style={styles.pager}>
      <IconButton
        icon={ChevronFirst}
        label={t('table.pager.first')}
        disabled={page === 0}
        onPress={() => onPage(0)}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('table.pager.previous')}
        disabled={page === 0}
        onPress={() => onPage(page - 1)}
      />
      <Touchable
        disabled={total === null || pages === 1}
        onPress={() => void jump()}
        style={styles.pageNumber}
      >
        <Text
          maxFontSizeMultiplier={MOST_CHROME_SCALE}
          variant="label"
          align="center"
          color={pages === 1 ? 'textSecondary' : 'primary'}
        >
          {t(total === null ? 'table.pager.page' : 'table.pager.of', values)}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('table.pager.next')}
        disabled={isLast}
        onPress={() => onPage(page + 1)}
      />
      <IconButton
        icon={ChevronLast}
        label={t('table.pager.last')}
        disabled={isLast || total === null}
        onPress={() => onPage(pages - 1)}
      />
    </Row>
  )
}
