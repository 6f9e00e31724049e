import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { LoadingState } from '../../components/common/LoadingState';
import { RequireStorage } from '../../components/common/RequireStorage';
import { Screen } from '../../components/common/Screen';
import { GuideSources } from '../../components/guides/GuideSources';
import { MissingGuide } from '../../components/guides/MissingGuide';
import { QuotedSection } from '../../components/guides/QuotedSection';
import { SectionBody } from '../../components/guides/SectionBody';
import { t } from '../../i18n';
import { getCountryName } from '../../models/country';
import type { ScreenProps } from '../../navigation/types';
import { useGuide } from '../../stores/packStore';
import { SPACING } from '../../theme';

export function GuideDetailScreen({ route }: ScreenProps<'GuideDetail'>) {
  const { guideId, sectionId, citation } = route.params;
  const guide = useGuide(guideId);
  const scrollViewRef = useRef<ScrollView>(null);
  if (guide === undefined) {
    return <LoadingState />;
  }
  if (guide === null) {
    return citation ? (
      <Screen>
        <QuotedSection citation={citation} notice={t('guides.quoteRemoved')} />
      </Screen>
    ) : (
      <RequireStorage>
        <MissingGuide guideId={guideId} />
      </RequireStorage>
    );
  }

  const citedSection = guide.sections.find(({ id }) => id === sectionId);
  const hasQuoteChanged =
    citation !== undefined && citation.body !== citedSection?.body;
  const scrollToSection = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - SPACING.sm,
      animated: false,
    });
  return (
    <Screen ref={scrollViewRef}>
      {hasQuoteChanged && (
        <QuotedSection citation={citation} notice={t('guides.quoteChanged')} />
      )}
      <View>
        <AppText variant="heading" role="heading">
          {guide.title}
        </AppText>
        <AppText color="mutedText">
          {t('guides.basedOn', { authority: guide.authority })}
        </AppText>
      </View>
      {guide.country !== undefined && (
        <Badge
          tone="info"
          icon="public"
          text={t('guides.coversCountry', {
            country: getCountryName(guide.country),
          })}
        />
      )}
      {guide.lifeThreatening && <EmergencyCallButton />}
      {guide.sections.map(section => {
        const isCited = section === citedSection;
        return (
          <Card
            key={section.id}
            stripe={isCited ? 'info' : undefined}
            onLayout={isCited && !hasQuoteChanged ? scrollToSection : undefined}
          >
            {isCited && <Badge tone="info" text={guide.title} />}
            <AppText
              variant="section"
              role="heading"
              tone={section.id === 'never' ? 'danger' : 'info'}
            >
              {section.heading}
            </AppText>
            <SectionBody markdown={section.body} />
          </Card>
        );
      })}
      <GuideSources guide={guide} />
    </Screen>
  );
}
