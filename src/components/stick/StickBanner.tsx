import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStickProblem } from '../../stores/stickStore';
import { Banner } from '../common/Banner';

export function StickBanner() {
  const navigation = useAppNavigation();
  const problem = useStickProblem();
  if (!problem) {
    return null;
  }
  return (
    <Banner
      icon="watch-off"
      tone="warning"
      title={t(`stick.problems.${problem}.title`)}
      detail={t(`stick.problems.${problem}.banner`)}
      onPress={() => navigation.navigate('Stick')}
    />
  );
}
