import type { ReactNode } from 'react';
import {
  I18nManager,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { G } from 'react-native-svg';
import { t } from '../../i18n';
import type { SchematicName } from '../../models/card';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import {
  Figure,
  Hand,
  InfantNippleLine,
  LeaderLine,
  Pad,
  PressurePoint,
} from './schematicParts';

/** The window height that the header, the step's text and the controls need. */
const RESERVED_HEIGHT = 520;
const MIN_HEIGHT = 140;
const MAX_HEIGHT = 240;
const SINGLE_FIGURE_VIEW_BOX = '-110 0 220 200';

interface Drawing {
  shapes: ReactNode;
  viewBox?: string;
  maxHeight?: number;
  /** Headings over the viewer's left and right halves. */
  sideLabels?: [string, string];
}

const DRAWINGS: Record<SchematicName, Drawing> = {
  handsAdult: {
    shapes: (
      <>
        <Figure ageGroup="adult" />
        <Hand pose="flat" transform="translate(2 137) rotate(4) scale(1 -1)" />
        <Hand pose="flat" transform="translate(-1 134) rotate(-3)" />
        <PressurePoint y={135} />
      </>
    ),
  },
  handsChild: {
    shapes: (
      <>
        <Figure ageGroup="child" />
        <Hand pose="flat" transform="translate(0 135)" />
        <PressurePoint y={135} />
      </>
    ),
  },
  handsInfant: {
    shapes: (
      <>
        <Figure ageGroup="infant" />
        <InfantNippleLine />
        <Hand pose="encircling" />
        <Hand pose="encircling" transform="scale(-1 1)" />
        <PressurePoint y={123} />
      </>
    ),
  },
  pads: {
    sideLabels: [
      t('cards.schematics.theirRight'),
      t('cards.schematics.theirLeft'),
    ],
    shapes: (
      <>
        <Figure ageGroup="adult" />
        <LeaderLine path="M-88 2V109H-40M88 2V160H52" />
        <Pad transform="translate(-27 109)" />
        <Pad transform="translate(41 160) rotate(6)" />
      </>
    ),
  },
  padsFrontBack: {
    viewBox: '-184 0 368 200',
    maxHeight: 170,
    sideLabels: [t('cards.schematics.chest'), t('cards.schematics.back')],
    shapes: (
      <>
        <G transform="translate(-92 0)">
          <Figure ageGroup="infant" />
          <Pad transform="translate(0 118) scale(1.25)" />
        </G>
        <G transform="translate(92 0)">
          <Figure ageGroup="infant" side="back" />
          <Pad transform="translate(0 118) scale(1.25)" />
        </G>
      </>
    ),
  },
};

export function Schematic({ name }: { name: SchematicName }) {
  const { height } = useWindowDimensions();
  const {
    shapes,
    sideLabels,
    viewBox = SINGLE_FIGURE_VIEW_BOX,
    maxHeight = MAX_HEIGHT,
  } = DRAWINGS[name];
  const caption = t(`cards.schematics.${name}`);
  return (
    <Card accessible role="img" aria-label={caption} style={styles.card}>
      {sideLabels && (
        <View style={styles.sideLabels}>
          {sideLabels.map(label => (
            <AppText
              key={label}
              variant="cardTitle"
              tone="danger"
              align="center"
              style={styles.sideLabel}
            >
              {label}
            </AppText>
          ))}
        </View>
      )}
      <Svg
        width="100%"
        height={Math.min(
          maxHeight,
          Math.max(MIN_HEIGHT, height - RESERVED_HEIGHT),
        )}
        viewBox={viewBox}
        preserveAspectRatio="xMidYMin meet"
      >
        {shapes}
      </Svg>
      <AppText variant="secondary" color="mutedText" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  // The drawing is not mirrored in a right-to-left locale, so its labels must not be.
  sideLabels: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' },
  sideLabel: { flex: 1 },
});
