import { View } from 'react-native';
import { Logo } from '../../components/common/Logo';
import { createStyles } from '../../theme';

/** Continues the native launch screen while storage opens. */
export function LaunchScreen() {
  return (
    <View style={useStyles().screen}>
      <Logo size={120} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
}));
