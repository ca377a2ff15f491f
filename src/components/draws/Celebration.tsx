import { useId, type JSX } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';

/** Every layer is a square with its origin at the centre of the photo. */
const VIEW_BOX = '-260 -260 520 520';
const RAY_ANGLES = Array.from({ length: 18 }, (_, index) => 10 + index * 20);

const CONFETTI_PATHS = {
  strip: 'M0 0h6v13h-6z',
  dot: 'M-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  sparkle: 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8',
};

interface ConfettiPiece {
  shape: keyof typeof CONFETTI_PATHS;
  x: number;
  y: number;
  color: ColorName;
  angle?: number;
}

const CONFETTI_PIECES: ConfettiPiece[] = [
  { shape: 'strip', x: -161, y: -128, color: 'accent', angle: 25 },
  { shape: 'dot', x: -123, y: -156, color: 'confettiBlue' },
  { shape: 'sparkle', x: -155, y: -72, color: 'onHero' },
  { shape: 'strip', x: -173, y: -18, color: 'accent', angle: 166 },
  { shape: 'strip', x: -141, y: 24, color: 'confettiPink', angle: 213 },
  { shape: 'dot', x: -163, y: 68, color: 'accent' },
  { shape: 'sparkle', x: -131, y: 104, color: 'confettiBlue' },
  { shape: 'strip', x: -169, y: 144, color: 'onHero', angle: 354 },
  { shape: 'strip', x: 123, y: -152, color: 'accent', angle: 41 },
  { shape: 'dot', x: 161, y: -116, color: 'confettiPink' },
  { shape: 'sparkle', x: 139, y: -68, color: 'accent' },
  { shape: 'strip', x: 173, y: -24, color: 'confettiBlue', angle: 182 },
  { shape: 'strip', x: 149, y: 18, color: 'onHero', angle: 229 },
  { shape: 'dot', x: 172, y: 72, color: 'accent' },
  { shape: 'sparkle', x: 167, y: 162, color: 'confettiPink' },
];

export const Halo = (): JSX.Element => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={colors.heroGlow} stopOpacity={0.8} />
          <Stop offset="1" stopColor={colors.heroGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r="215" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export const Rays = (): JSX.Element => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="0" cy="0" r="215">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.55} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {RAY_ANGLES.map(angle => (
        <Path
          key={angle}
          d="M0 0l-20-260h40z"
          fill={`url(#${gradientId})`}
          transform={`rotate(${angle})`}
        />
      ))}
    </Svg>
  );
};

export const Confetti = (): JSX.Element => {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {CONFETTI_PIECES.map(({ shape, x, y, color, angle = 0 }, index) => (
        <Path
          key={index}
          d={CONFETTI_PATHS[shape]}
          fill={colors[color]}
          transform={`translate(${x} ${y}) rotate(${angle})`}
        />
      ))}
    </Svg>
  );
};
