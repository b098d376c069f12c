import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { stageColors } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const BEAM_AREA_HEIGHT = 280;
const BEAMS = [
  { color: stageColors.beams[0], x: 62, angle: -24 },
  { color: stageColors.beams[1], x: 150, angle: -8 },
  { color: stageColors.beams[2], x: 240, angle: 8 },
  { color: stageColors.beams[3], x: 328, angle: 24 },
];

/** The opaque background of a screen. Radial gradients soften the beams; a blur filter is costly. */
export const Backdrop = memo(function Backdrop({ hasBeams = true }: { hasBeams?: boolean }) {
  const { colors, beamOpacity } = useTheme();
  const idPrefix = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <LinearGradient colors={colors.background} style={StyleSheet.absoluteFill} />
      {hasBeams && (
        <View>
          <Svg
            width="100%"
            height={BEAM_AREA_HEIGHT}
            viewBox={`0 0 390 ${BEAM_AREA_HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Defs>
              {BEAMS.map(({ color, x }) => (
                <RadialGradient key={x} id={`${idPrefix}${x}`}>
                  <Stop offset={0} stopColor={color} stopOpacity={beamOpacity} />
                  <Stop offset={0.5} stopColor={color} stopOpacity={beamOpacity * 0.45} />
                  <Stop offset={1} stopColor={color} stopOpacity={0} />
                </RadialGradient>
              ))}
            </Defs>
            {BEAMS.map(({ x, angle }) => (
              <Ellipse
                key={x}
                cx={x}
                cy={10}
                rx={42}
                ry={260}
                fill={`url(#${idPrefix}${x})`}
                transform={`rotate(${angle} ${x} 0)`}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
});
