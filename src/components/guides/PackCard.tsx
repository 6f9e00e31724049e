import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { KnowledgePack } from '../../models/pack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { PackActions, useInstallLabel } from './PackActions';
import {
  describePackState,
  listPackFacts,
  PACK_STATE_TONES,
  PackSummary,
} from './PackSummary';

function PackCardView({ pack }: { pack: KnowledgePack }) {
  const navigation = useAppNavigation();
  const { packs } = useServices();
  const installLabel = useInstallLabel();
  const isAvailable = pack.state === 'available';
  return (
    <Card stripe={PACK_STATE_TONES[pack.state]} style={styles.card}>
      <View>
        <Touchable
          label={[
            pack.title,
            describePackState(pack),
            ...listPackFacts(pack),
          ].join(', ')}
          onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
        >
          <PackSummary pack={pack} titleInset={MIN_TOUCH_SIZE} />
          {!isAvailable && (
            <View style={styles.accessory}>
              <Icon name="chevron-right" color="mutedText" />
            </View>
          )}
        </Touchable>
        {/* A sibling, because a screen reader cannot reach a button inside another. */}
        {isAvailable && (
          <View style={styles.accessory}>
            <IconButton
              icon="download"
              label={t('common.actionOn', {
                action: installLabel,
                subject: pack.title,
              })}
              onPress={() => showToastOnFailure(packs.installPack(pack.id))}
            />
          </View>
        )}
      </View>
      {!isAvailable && <PackActions pack={pack} />}
    </Card>
  );
}

/** The store copies every pack whenever one of them changes. */
export const PackCard = memo(PackCardView, (previous, next) =>
  isEqual(previous.pack, next.pack),
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  accessory: {
    position: 'absolute',
    top: 0,
    end: 0,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
