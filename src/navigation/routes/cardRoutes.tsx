import { HeaderCallButton } from '../../components/cards/HeaderCallButton';
import { t } from '../../i18n';
import type { CardId } from '../../models/card';
import { CardListScreen } from '../../screens/cards/CardListScreen';
import { CardScreen } from '../../screens/cards/CardScreen';
import { Stack } from '../Stack';

export type CardRouteParams = {
  CardList: undefined;
  Card: { cardId: CardId };
};

const renderCallButton = () => <HeaderCallButton />;

export const cardRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="CardList"
      component={CardListScreen}
      options={{ title: t('cards.title') }}
    />
    <Stack.Screen
      name="Card"
      component={CardScreen}
      options={({ route }) => ({
        title: t(`cards.titles.${route.params.cardId}`),
        // A centered title collides with the call button on a narrow screen.
        headerTitleAlign: 'left',
        headerRight: renderCallButton,
      })}
    />
  </Stack.Group>
);
