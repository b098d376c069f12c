import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { stageColors } from '@/theme/tokens';

/** The app icon: a stage lamp and its beam. */
export function AppLogo({ size = 88 }: { size?: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={stageColors.logoGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M44 38h12l19 34H25z" fill={stageColors.lens} opacity={0.32} />
        <Path d="M47.5 38h5L61 72H39z" fill={stageColors.lens} opacity={0.22} />
        <Ellipse cx={50} cy={72} rx={25} ry={7} fill={stageColors.lightPool} />
        <Rect x={42} y={20} width={16} height={14} rx={5} fill={stageColors.lens} />
        <Rect x={40} y={35} width={20} height={4} rx={2} fill={stageColors.lens} />
      </Svg>
    </LinearGradient>
  );
}
