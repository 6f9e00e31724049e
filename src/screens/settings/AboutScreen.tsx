import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { DisclosureRow } from '../../components/settings/DisclosureRow';
import { t } from '../../i18n';
import { APP_VERSION } from '../../models/appVersion';
import type { ScreenProps } from '../../navigation/types';
import { useDisclosures } from '../../stores/aboutStore';
import { createStyles, RADIUS, SPACING } from '../../theme';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const styles = useStyles();
  const disclosures = useDisclosures();
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.logo}>
          <Logo size={56} />
        </View>
        <AppText variant="heading">{t('common.appName')}</AppText>
        <AppText variant="secondary" color="mutedText">
          {t('about.version', { version: APP_VERSION })}
        </AppText>
      </View>
      <Notice
        title={t('about.guidesTitle')}
        message={t('about.guidesCaution')}
      />
      <ListGroup>
        <ListRow
          icon="copyright"
          title={t('about.creditsTitle')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <AppText variant="section" role="heading" style={styles.sectionTitle}>
        {t('about.disclosuresTitle')}
      </AppText>
      <AppText color="mutedText">{t('about.disclosuresIntroduction')}</AppText>
      <ListGroup>
        {disclosures.map((disclosure, index) => (
          <DisclosureRow key={index} {...disclosure} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="mutedText">
        {t('about.disclosuresFootnote')}
      </AppText>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { alignItems: 'center', paddingVertical: SPACING.sm },
  logo: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brand,
  },
  sectionTitle: { marginTop: SPACING.md },
}));
