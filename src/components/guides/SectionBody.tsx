import { useMemo } from 'react';
import { View } from 'react-native';
import type { GuideReference } from '../../models/guide';
import {
  joinQuantities,
  parseSectionBody,
  type BodyBlock,
  type TextSpan,
} from '../../models/sectionBody';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, RADIUS, SPACING, type TextVariant } from '../../theme';
import { AppText, InlineText } from '../common/AppText';

interface RichTextProps {
  variant?: TextVariant;
  onOpenLink(link: GuideReference): void;
}

export function StyledSpans({
  spans,
  variant = 'step',
  onOpenLink,
}: RichTextProps & { spans: TextSpan[] }) {
  const styles = useStyles();
  return (
    <AppText variant={variant} style={styles.text}>
      {spans.map(({ text, isBold, link }, index) => (
        <InlineText
          key={index}
          role={link ? 'link' : undefined}
          onPress={link ? () => onOpenLink(link) : undefined}
          style={[isBold && styles.bold, link && styles.link]}
        >
          {joinQuantities(text)}
        </InlineText>
      ))}
    </AppText>
  );
}

export function BodyBlocks({
  blocks,
  variant,
  onOpenLink,
}: RichTextProps & { blocks: BodyBlock[] }) {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      {blocks.map((block, index) => (
        <View key={index} style={styles.block}>
          {block.kind === 'step' && (
            <View style={styles.stepNumber}>
              <AppText variant="label" color="onPrimary">
                {block.stepNumber}
              </AppText>
            </View>
          )}
          {block.kind === 'bullet' && (
            <AppText variant="step" color="primary" aria-hidden>
              •
            </AppText>
          )}
          <StyledSpans
            spans={block.spans}
            variant={variant}
            onOpenLink={onOpenLink}
          />
        </View>
      ))}
    </View>
  );
}

export function SectionBody({ markdown }: { markdown: string }) {
  const navigation = useAppNavigation();
  const blocks = useMemo(() => parseSectionBody(markdown), [markdown]);
  return (
    <BodyBlocks
      blocks={blocks}
      onOpenLink={link => navigation.push('GuideDetail', link)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { gap: SPACING.md },
  block: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
