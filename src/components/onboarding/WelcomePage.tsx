import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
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
  return (
    <View style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <BrandBackground />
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
          </>
        }
      >
        <Logo size={120} />
        <AppText variant="title" role="heading" color="white">
          {t('common.appName')}
        </AppText>
        <AppText variant="section" color="white" align="center">
          {t('onboarding.tagline')}
        </AppText>
        <AppText color="white" align="center">
          {t('onboarding.offline')}
        </AppText>
        <AppText color="white" align="center">
          {t('onboarding.privacy')}
        </AppText>
      </OnboardingPage>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.brand },
  emergencyButton: { borderWidth: 2, borderColor: colors.white },
}));
