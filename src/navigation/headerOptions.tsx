import { AppText } from '../components/common/AppText';
import { MAX_HEADER_FONT_SCALE } from '../theme';

export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitle: ({ children }: { children: string }) => (
    <AppText
      variant="section"
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {children}
    </AppText>
  ),
  headerBackButtonDisplayMode: 'minimal',
} as const;
