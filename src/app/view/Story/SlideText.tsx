import { type ReactElement, useMemo } from 'react'
import { Linking } from 'react-native'

import type { Block, Span } from '/app/domain/stories/models/RichText'
import { parseRichText } from '/app/domain/stories/services/richText'
import { space } from '/app/theme'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'
import { toastError } from '/ui/Toast'

import { styles } from './styles'

const SpanText = ({ text, isBold, isItalic, link }: Span): ReactElement => (
  <Text
    variant={isBold ? 'strong' : 'body'}
    color={link ? 'primary' : 'text'}
    style={[isItalic && styles.italic, !!link && styles.link]}
    {...(link && {
      role: 'link',
      onPress: () => void Linking.openURL(link).catch(toastError)
    })}
  >
    {text}
  </Text>
)

const BlockText = ({ kind, marker, depth = 0, spans }: Block): ReactElement => {
  const isHeading = kind === 'heading'
  const text = (
    <Text
      style={styles.block}
      {...(isHeading && { role: 'heading', 'aria-level': 3 })}
    >
      {spans.map((span, index) => (
        <SpanText key={index} {...span} isBold={isHeading || span.isBold} />
      ))}
    </Text>
  )
  return kind === 'item' ? (
    <Row style={[styles.item, { marginLeft: depth * space.m }]}>
      <Text>{marker}</Text>
      {text}
    </Row>
  ) : (
    text
  )
}

export const SlideText = ({ markdown }: { markdown: string }): ReactElement => (
  <Stack gap="s">
    {useMemo(() => parseRichText(markdown), [markdown]).map((block, index) => (
      <BlockText key={index} {...block} />
    ))}
  </Stack>
)
