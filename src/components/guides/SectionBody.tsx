import { useMemo } from 'react';
import { View } from 'react-native';
import {
  parseSectionBody,
  type BodyBlock,
  type TextSpan,
} from '../../models/sectionBody';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, RADIUS, SPACING, type TextVariant } from '../../theme';
import { AppText, InlineText } from '../common/AppText';

export function StyledSpans({
  spans,
  variant = 'step',
}: {
  spans: TextSpan[];
  variant?: TextVariant;
}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <AppText variant={variant} style={styles.text}>
      {spans.map(({ text, isBold, link }, index) => (
        <InlineText
          key={index}
          role={link ? 'link' : undefined}
          onPress={
            link ? () => navigation.push('GuideDetail', link) : undefined
          }
          style={[isBold && styles.bold, link && styles.link]}
        >
          {text}
        </InlineText>
      ))}
    </AppText>
  );
}

function Block({ block }: { block: BodyBlock }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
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
      <StyledSpans spans={block.spans} />
    </View>
  );
}

export function SectionBody({ markdown }: { markdown: string }) {
  const styles = useStyles();
  const blocks = useMemo(() => parseSectionBody(markdown), [markdown]);
  return (
    <View style={styles.body}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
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
