import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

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
        <Path d="M31.5 44.4l14.2-7.6L79.6 72 35.2 75z" fill={stageColors.lens} opacity={0.3} />
        <Path d="M35.5 42.3l6.2-3.4L67 74H46z" fill={stageColors.lens} opacity={0.22} />
        <Ellipse cx={58} cy={74} rx={23} ry={7} fill={stageColors.lightPool} />
        <G transform="translate(33 30) rotate(-28)" fill={stageColors.lens}>
          <Path d="M-9 6V-6a7 7 0 0 1 7-7h4a7 7 0 0 1 7 7V6z" />
          <Rect x={-11} y={8} width={22} height={4.5} rx={2} />
        </G>
      </Svg>
    </LinearGradient>
  );
}
