import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import {
  formatResourceKind,
  formatResourceQualifier,
} from '../../i18n/formatResource';
import type { Resource, WaterSafety } from '../../models/resource';
import {
  createStyles,
  RADIUS,
  RAISED_SHADOW,
  SPACING,
  type Tone,
} from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { CATEGORY_STYLES } from './categoryStyles';
import { LastUpdatedCaption } from './LastUpdatedCaption';
import { ResourceActions } from './ResourceActions';
import { ResourceFacts } from './ResourceFacts';

const SNAP_POINTS = ['58%', '100%'];
const WATER_TONES: Record<WaterSafety, Tone> = {
  drinkable: 'safe',
  boil: 'warning',
  unsafe: 'danger',
  unknown: 'warning',
};

function getQualifierTone({
  waterSafety,
  hasEmergencyDepartment,
}: Resource): Tone {
  if (waterSafety) {
    return WATER_TONES[waterSafety];
  }
  return hasEmergencyDepartment ? 'safe' : 'warning';
}

function getCaution({ kind, category }: Resource): string | null {
  if (kind === 'assemblyPoint') {
    return t('resources.cautions.assemblyPoint');
  }
  return category === 'water' || category === 'shelter'
    ? t(`resources.cautions.${category}`)
    : null;
}

interface ResourceSheetProps {
  resource: Resource;
  onClose(): void;
}

/** Open while mounted. */
export function ResourceSheet({ resource, onClose }: ResourceSheetProps) {
  const styles = useStyles();
  const qualifier = formatResourceQualifier(resource);
  const caution = getCaution(resource);
  useAnnouncement(t('resources.sheetOpened', { name: resource.name }));
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its buttons from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconTile {...CATEGORY_STYLES[resource.category]} size={44} />
          <View style={styles.title}>
            <AppText variant="section" role="heading">
              {resource.name}
            </AppText>
            <AppText variant="secondary" color="mutedText">
              {formatResourceKind(resource)}
            </AppText>
          </View>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {qualifier ? (
          <Badge text={qualifier} tone={getQualifierTone(resource)} />
        ) : null}
        <ResourceActions resource={resource} />
        <ResourceFacts resource={resource} />
        {caution && <Notice tone="info" message={caution} />}
        <LastUpdatedCaption time={resource.updatedAt} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

// The library's background and handle each announce themselves as an untranslated slider.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
