import { CARD_APPEARANCE } from '../../components/cards/cardAppearance';
import { ActionCard, ActionGrid } from '../../components/common/ActionCard';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import { MAIN_CARD_IDS } from '../../models/card';
import type { ScreenProps } from '../../navigation/types';

export function CardListScreen({ navigation }: ScreenProps<'CardList'>) {
  return (
    <Screen>
      <EmergencyCallButton />
      <ActionGrid>
        {MAIN_CARD_IDS.map(cardId => (
          <ActionCard
            key={cardId}
            {...CARD_APPEARANCE[cardId]}
            title={t(`cards.titles.${cardId}`)}
            description={t(`cards.summaries.${cardId}.signs`)}
            onPress={() => navigation.navigate('Card', { cardId })}
          />
        ))}
      </ActionGrid>
    </Screen>
  );
}
