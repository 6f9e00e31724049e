import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

// Figures face the viewer, head up, with their midline at x = 0.
// The patient's right is therefore at negative x.
const FIGURES = {
  adult: {
    head: { cy: 31, rx: 22, ry: 27 },
    face: 'M-14 30q5 4 10 0M4 30q5 4 10 0M-5 45h10',
    outline:
      'M-12 54L-13 68C-20 76-42 77-56 83C-70 89-74 104-76 120L-86 210H-63L-52 124C-51 155-45 180-46 210H46C45 180 51 155 52 124L63 210H86L76 120C74 104 70 89 56 83C42 77 20 76 13 68L12 54',
    bones:
      'M-7 87Q-26 83-47 88M7 87Q26 83 47 88M-4 156Q-20 164-36 186M4 156Q20 164 36 186',
    breastbone: { y: 88, height: 66 },
    nipple: { x: 30, y: 134 },
  },
  child: {
    head: { cy: 42, rx: 26, ry: 29 },
    face: 'M-16 44q5 4 10 0M6 44q5 4 10 0M-4 58h8',
    outline:
      'M-10 68L-11 79C-17 86-33 86-44 92C-55 98-58 110-60 124L-69 210H-50L-40 130C-39 155-37 180-38 210H38C37 180 39 155 40 130L50 210H69L60 124C58 110 55 98 44 92C33 86 17 86 11 79L10 68',
    bones:
      'M-7 96Q-20 92-36 97M7 96Q20 92 36 97M-4 155Q-16 162-29 181M4 155Q16 162 29 181',
    breastbone: { y: 97, height: 56 },
    nipple: { x: 24, y: 134 },
  },
  infant: {
    head: { cy: 39, rx: 34, ry: 35 },
    face: 'M-20 44q6 5 12 0M8 44q6 5 12 0M-4 60h8M-2 6q10 6 1 12',
    outline:
      'M-14 70C-22 78-36 78-46 84L-62 90L-68 66C-72 52-90 56-87 70L-81 101C-79 111-70 113-61 110L-39 104C-44 135-46 170-40 210H40C46 170 44 135 39 104L61 110C70 113 79 111 81 101L87 70C90 56 72 52 68 66L62 90L46 84C36 78 22 78 14 70',
    bones: 'M-7 86Q-18 83-30 87M7 86Q18 83 30 87',
    breastbone: { y: 87, height: 54 },
    nipple: { x: 22, y: 112 },
  },
};

const BACK_LINES = 'M0 80V200M-16 92q-14 10-8 30M16 92q14 10 8 30';

interface FigureProps {
  ageGroup: keyof typeof FIGURES;
  side?: 'front' | 'back';
}

export function Figure({ ageGroup, side = 'front' }: FigureProps) {
  const { colors } = useTheme();
  const { head, face, outline, bones, breastbone, nipple } = FIGURES[ageGroup];
  return (
    <G
      fill="none"
      stroke={colors.controlBorder}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={outline} fill={colors.page} stroke={colors.mutedText} />
      <Ellipse {...head} fill={colors.page} stroke={colors.mutedText} />
      {side === 'back' ? (
        <Path d={BACK_LINES} />
      ) : (
        <>
          <Path d={face} stroke={colors.mutedText} />
          <Path d={bones} />
          <Rect {...breastbone} x={-5} width={10} rx={5} fill={colors.border} />
          <Circle cx={-nipple.x} cy={nipple.y} r={2} />
          <Circle cx={nipple.x} cy={nipple.y} r={2} />
        </>
      )}
    </G>
  );
}

export function InfantNippleLine() {
  const { colors } = useTheme();
  return (
    <Path
      d={`M-38 ${FIGURES.infant.nipple.y}H38`}
      stroke={colors.text}
      strokeWidth={1.5}
      strokeDasharray="4 3"
    />
  );
}

const HAND_PATHS = {
  /** Seen from above, with the heel at the origin and the fingers toward positive x. */
  flat: 'M-9-10C-3-14 2-15 6-17L17-26C22-29 26-24 22-20L16-13H44C49-13 49-6.5 44-6.5H27H48C53-6.5 53 0 48 0H27H46C51 0 51 6.5 46 6.5H27H39C44 6.5 44 13 39 13H4C-2 13-6 12-9 10C-14 5-14-5-9-10Z',
  /** Wraps the infant figure's left side, with the thumb tip on the breastbone. */
  encircling:
    'M1 124C1 117 9 116 12 122L22 141C26 143 31 138 33 130L36 120C39 113 50 114 53 122C59 136 60 152 56 168L66 210H36L30 180C18 170 14 160 10 149Z',
};

export function Hand({
  pose,
  transform,
}: {
  pose: keyof typeof HAND_PATHS;
  transform?: string;
}) {
  const { colors } = useTheme();
  return (
    <Path
      d={HAND_PATHS[pose]}
      transform={transform}
      fill={colors.brandLight}
      stroke={colors.brandDeep}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}

export function PressurePoint({ y }: { y: number }) {
  const { colors, tones } = useTheme();
  return (
    <Circle
      cy={y}
      r={6.5}
      fill={tones.danger.accent}
      stroke={colors.white}
      strokeWidth={2}
    />
  );
}

/** Centered on the origin. */
export function Pad({ transform }: { transform: string }) {
  const { colors, tones } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-13}
        y={-17}
        width={26}
        height={34}
        rx={6}
        fill={tones.danger.accent}
        stroke={colors.white}
        strokeWidth={1.5}
      />
      <Path d="M3-11L-6 2H-1L-3 11L6-2H1Z" fill={colors.white} />
    </G>
  );
}

export function LeaderLine({ path }: { path: string }) {
  const { tones } = useTheme();
  return (
    <Path d={path} fill="none" stroke={tones.danger.text} strokeWidth={1.5} />
  );
}
