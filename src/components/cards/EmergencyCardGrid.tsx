import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { MAIN_CARD_IDS, type MainCardId } from '../../models/card';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useTintStyle } from '../common/useTintStyle';
import { CARD_APPEARANCE } from './cardAppearance';

const MIN_TILE_WIDTH = 70;

function CardTile({ cardId }: { cardId: MainCardId }) {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = CARD_APPEARANCE[cardId];
  const name = t(`cards.summaries.${cardId}.name`);
  const qualifier = t(`cards.summaries.${cardId}.qualifier`);
  return (
    <Touchable
      label={`${name}, ${qualifier}`}
      accessibilityHint={t(`cards.summaries.${cardId}.signs`)}
      onPress={() => navigation.navigate('Card', { cardId })}
      style={[
        styles.tile,
        useTintStyle(tone),
        { minWidth: MIN_TILE_WIDTH * fontScale },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="label" tone={tone} align="center">
        {name}
      </AppText>
      <AppText variant="caption" tone={tone} align="center">
        {qualifier}
      </AppText>
    </Touchable>
  );
}

/** One tile per main card, under a heading. Needs no storage. */
export function EmergencyCardGrid() {
  return (
    <View style={styles.container}>
      <AppText variant="badge" role="heading" color="mutedText">
        {t('cards.title')}
      </AppText>
      <View style={styles.grid}>
        {MAIN_CARD_IDS.map(cardId => (
          <CardTile key={cardId} cardId={cardId} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
