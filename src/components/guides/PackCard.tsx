import type { KnowledgePack } from '../../models/pack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { PackActions } from './PackActions';
import {
  describePackState,
  PACK_STATE_TONES,
  PackSummary,
} from './PackSummary';

export function PackCard({ pack }: { pack: KnowledgePack }) {
  const navigation = useAppNavigation();
  return (
    <Card stripe={PACK_STATE_TONES[pack.state]}>
      <Touchable
        label={`${pack.title}, ${describePackState(pack)}`}
        onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
      >
        <PackSummary pack={pack} />
      </Touchable>
      <PackActions pack={pack} />
    </Card>
  );
}
