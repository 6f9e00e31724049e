import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { stickDisplay } from '../../i18n/en/stickDisplay';
import {
  formatMoreLabel,
  layoutScreen,
  READY_HEADER,
  type ScreenPage,
} from '../../models/stickScreen';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { StickDisplay } from './StickDisplay';

const DISPLAY_SIZE = 208;

export function PagePreviews({ pages }: { pages: ScreenPage[] }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={styles.pages}>
      {pages.map((page, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('stick.preview.pageLabel', {
            number: index + 1,
            count: pages.length,
            text: page.text,
          })}
          style={styles.bezel}
        >
          <StickDisplay
            size={DISPLAY_SIZE}
            layout={layoutScreen(READY_HEADER, page, [
              stickDisplay.buttons.ask,
              formatMoreLabel(index, pages.length),
            ])}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pages: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  bezel: {
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.controlBorder,
  },
}));
