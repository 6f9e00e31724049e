import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Logo } from '../common/Logo';
import { BrandBackground } from './BrandBackground';
import { OnboardingPage } from './OnboardingPage';

export function WelcomePage({ onContinue }: { onContinue(): void }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  // Large text moves the introduction below the buttons, which it would push off the screen.
  const isLargeText = useIsLargeText();
  const introduction = (
    <>
      <AppText color="white" align="center">
        {t('onboarding.offline')}
      </AppText>
      <AppText color="white" align="center">
        {t('onboarding.privacy')}
      </AppText>
    </>
  );
  return (
    <View style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {!isLargeText && <BrandBackground />}
      <OnboardingPage
        footer={
          <>
            <Button
              variant="danger"
              icon="emergency"
              label={t('cards.openList')}
              detail={t('cards.openListDetail')}
              style={styles.emergencyButton}
              onPress={() => navigation.navigate('CardList')}
            />
            <Button
              variant="onBrand"
              label={t('onboarding.start')}
              onPress={onContinue}
            />
            {isLargeText && introduction}
          </>
        }
      >
        <Logo size={isLargeText ? 64 : 120} />
        <AppText variant="title" role="heading" color="white">
          {t('common.appName')}
        </AppText>
        <AppText variant="section" color="white" align="center">
          {t('onboarding.tagline')}
        </AppText>
        {!isLargeText && introduction}
      </OnboardingPage>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.brand },
  emergencyButton: { borderWidth: 2, borderColor: colors.white },
}));
