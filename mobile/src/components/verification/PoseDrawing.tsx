import type { PoseCode } from '@homefolk/contract/rules/verification';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme';

/** In dark colours, the face would look like a negative. */
const colors = lightColors;

/** Each hand is drawn upright, with the centre of its wrist at the origin. */
const HAND_SHAPES = {
  open: 'M-6 0L-17-14A3 3 0 0 1-12-18L-9-14V-31A2.5 2.5 0 0 1-4-31V-21V-35A2.5 2.5 0 0 1 1-35V-21V-33A2.5 2.5 0 0 1 6-33V-21V-28A2.5 2.5 0 0 1 11-28V-11Q11-4 6 0Z',
  thumbUp:
    'M-6 0Q-11-4-11-12Q-11-19-6-24V-34A3.2 3.2 0 0 1 0.4-34V-23H9A2.7 2.7 0 0 1 9-17.5H3H10A2.7 2.7 0 0 1 10-12H3H9A2.7 2.7 0 0 1 9-6.5H3H7A3.2 3.2 0 0 1 6 0Z',
  twoFingers:
    'M-6 0Q-11-5-10-13L-8-19L-13-35A2.8 2.8 0 0 1-7.6-36.6L-3-22L1-37A2.8 2.8 0 0 1 6.4-35.6L3-20Q11-22 11-13Q11-4 6 0ZM-9-14L1-12',
};

const RAISED_ARM = 'M95 76L99 122H115L107 76Z';

const HANDS: Partial<
  Record<PoseCode, { arm: string; shape: string; transform: string }>
> = {
  wave: {
    arm: RAISED_ARM,
    shape: HAND_SHAPES.open,
    transform: 'translate(101 76)',
  },
  thumb_up: {
    arm: RAISED_ARM,
    shape: HAND_SHAPES.thumbUp,
    transform: 'translate(101 76)',
  },
  two_fingers: {
    arm: RAISED_ARM,
    shape: HAND_SHAPES.twoFingers,
    transform: 'translate(101 76)',
  },
  hand_on_head: {
    arm: 'M80 31L100 56L84 94L97 104L115 59Q117 54 113 49L82 19Z',
    shape: HAND_SHAPES.open,
    transform: 'translate(81 25) rotate(-82)',
  },
  hand_on_chin: {
    arm: 'M66 108L72 122H88L77 103Z',
    shape: HAND_SHAPES.open,
    transform: 'translate(71 106) rotate(-22) scale(0.9)',
  },
};

function Head({ poseCode }: { poseCode: PoseCode }) {
  return (
    <G transform={`rotate(${poseCode === 'tilt_head' ? 25 : 0} 58 80)`}>
      <Ellipse cx={58} cy={54} rx={22} ry={26} />
      <Path d="M36 52Q34 27 58 27T80 52Q74 40 58 39T36 52Z" fill={colors.ink} />
      {poseCode === 'close_eyes' ? (
        <Path d="M45 54q4 4 8 0M63 54q4 4 8 0" />
      ) : (
        <G fill={colors.ink}>
          <Circle cx={49} cy={54} r={1.5} />
          <Circle cx={67} cy={54} r={1.5} />
        </G>
      )}
      {poseCode === 'open_mouth' ? (
        <Ellipse cx={58} cy={68} rx={4.5} ry={6} fill={colors.ink} />
      ) : (
        <Path d="M50 65q8 7 16 0" />
      )}
    </G>
  );
}

/** Decorative: the instruction beside it says the same in words. */
export function PoseDrawing({
  poseCode,
  size,
}: {
  poseCode: PoseCode;
  size: number;
}) {
  const hand = HANDS[poseCode];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={140} rx={20} fill={colors.brandWash} />
        <G
          fill={colors.card}
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M16 122Q16 90 48 88H68Q100 90 100 122Z"
            fill={colors.brand}
          />
          <Path d="M50 74V88Q58 97 66 88V74Z" />
          <Head poseCode={poseCode} />
          {hand && <Path d={hand.arm} fill={colors.brand} />}
          {hand && <Path d={hand.shape} transform={hand.transform} />}
        </G>
      </Svg>
    </View>
  );
}
