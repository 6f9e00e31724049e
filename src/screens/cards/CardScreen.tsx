import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BeatBar } from '../../components/cards/BeatBar';
import { StepContent } from '../../components/cards/StepContent';
import { TourniquetBar } from '../../components/cards/TourniquetBar';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ReadAloudButton } from '../../components/guides/ReadAloudButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { t } from '../../i18n';
import { getStepText } from '../../models/card';
import type { ScreenProps } from '../../navigation/types';
import { useCoreServices } from '../../stores/appStore';
import { useCards } from '../../stores/cardStore';
import { createStyles, SPACING } from '../../theme';

/** Above this font scale the tools scroll with the step, which they would otherwise cover. */
const MAX_PINNED_TOOLS_FONT_SCALE = 1.4;

export function CardScreen({ route, navigation }: ScreenProps<'Card'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { metronome } = useCoreServices();
  const { guideId, authority, steps, tool } = useCards()[route.params.cardId];
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  useKeepAwake();
  useAnnouncement(step && getStepText(step));
  useEffect(() => metronome.registerCard(), [metronome]);
  if (!step) {
    return null;
  }

  const isLastStep = stepIndex === steps.length - 1;
  const progressLabel = t('cards.progress', {
    step: stepIndex + 1,
    total: steps.length,
  });
  const areToolsPinned = fontScale <= MAX_PINNED_TOOLS_FONT_SCALE;
  const tools = (
    <>
      <BeatBar canStart={tool === 'metronome'} />
      {tool === 'tourniquetTime' && <TourniquetBar />}
    </>
  );
  return (
    <>
      <View style={styles.progress}>
        <AppText variant="label" color="mutedText">
          {progressLabel}
        </AppText>
        <View style={styles.fill}>
          <ProgressBar
            label={progressLabel}
            progress={(stepIndex + 1) / steps.length}
          />
        </View>
      </View>
      {/* The key resets the scroll position for each step. */}
      <ScrollView
        key={stepIndex}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        <StepContent step={step} />
        {!areToolsPinned && tools}
        {isLastStep && (
          <AppText variant="caption" color="mutedText">
            {t('guides.basedOn', { authority })}. {t('guides.disclaimer')}
          </AppText>
        )}
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: SPACING.sm + insets.bottom }]}
      >
        {areToolsPinned && tools}
        <View style={styles.controls}>
          <IconButton
            icon="arrow-back"
            label={t('cards.previousStep')}
            disabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
          {isLastStep ? (
            <Button
              variant="secondary"
              label={t('cards.openGuide')}
              style={styles.fill}
              onPress={() => navigation.push('GuideDetail', { guideId })}
            />
          ) : (
            <Button
              label={t('cards.nextStep')}
              style={styles.fill}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
          <ReadAloudButton text={getStepText(step)} isContinuous />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
}));
