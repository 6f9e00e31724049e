import { View } from 'react-native';
import { useDialNumber } from '../../hooks/useDialNumber';
import { t } from '../../i18n';
import { useEmergencyNumber } from '../../stores/locationStore';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function HeaderCallButton() {
  const styles = useStyles();
  const { number } = useEmergencyNumber();
  const dialNumber = useDialNumber();
  return (
    <Touchable
      label={t('common.callNumber', { number })}
      onPress={() => dialNumber(number)}
      style={styles.touchArea}
    >
      <View style={styles.pill}>
        <Icon name="call" size={18} color="white" />
        <AppText
          variant="cardTitle"
          color="white"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {number}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sos,
  },
}));
