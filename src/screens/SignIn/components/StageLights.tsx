import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { stageColors } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const WIDTH = 390;
const HEIGHT = 270;
const TRUSS_BAY_WIDTH = 26;
const TRUSS_BRACES = range(0, WIDTH, TRUSS_BAY_WIDTH)
  .map((x) => `M${x} 22l13 -20l13 20`)
  .join('');
const LAMPS = [
  { color: stageColors.beams[0], x: 54, angle: -30 },
  { color: stageColors.beams[1], x: 148, angle: -10 },
  { color: stageColors.beams[2], x: 242, angle: 10 },
  { color: stageColors.beams[3], x: 336, angle: 30 },
];

/** A truss with four lamps that point at the logo. It fills the top of its parent. */
export function StageLights() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          {LAMPS.map(({ color, x }) => (
            <LinearGradient key={x} id={`lamp${x}`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={color} stopOpacity={0.85} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          ))}
        </Defs>
        {LAMPS.map(({ x, angle }) => (
          <G key={x} transform={`translate(${x} 30) rotate(${angle})`}>
            <Path d="M-8 22h16l44 200h-104z" fill={`url(#lamp${x})`} />
            <Rect x={-10} y={-2} width={20} height={23} rx={6} fill={colors.truss} />
            <Rect x={-8} y={19} width={16} height={4} rx={2} fill={stageColors.lens} />
          </G>
        ))}
        <Path
          d={TRUSS_BRACES}
          fill="none"
          stroke={colors.truss}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d={`M0 2H${WIDTH}M0 22H${WIDTH}${LAMPS.map(({ x }) => `M${x} 22v8`).join('')}`}
          fill="none"
          stroke={colors.truss}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, width: '100%', aspectRatio: WIDTH / HEIGHT },
});
