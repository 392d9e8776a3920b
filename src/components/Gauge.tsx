import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme, type ColorName } from '../theme';
import { styles } from './Gauge.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_TO_SIZE_RATIO = 0.085;

interface GaugeProps {
  /** The filled share of the ring, from 0 to 1. */
  readonly fraction: number;
  /** Outer diameter in points. */
  readonly size: number;
  readonly color?: ColorName;
  readonly trackColor?: ColorName;
  /** Omit it inside a control whose own label gives the value. */
  readonly accessibilityLabel?: string;
  /** Centred inside the ring. */
  readonly children?: ReactNode;
}

export function Gauge({
  fraction,
  size,
  color = 'accent',
  trackColor = 'track',
  accessibilityLabel,
  children,
}: GaugeProps): ReactElement {
  const { colors, duration } = useTheme();
  const isMotionReduced = useReducedMotion();
  const strokeWidth = size * STROKE_TO_SIZE_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  // Whole points, so that a tick too small to see starts no animation.
  const targetOffset = Math.floor(circumference * (1 - fraction));
  const offset = useSharedValue(targetOffset);
  useEffect(() => {
    offset.set(
      isMotionReduced
        ? targetOffset
        : withTiming(targetOffset, { duration: duration.slow }),
    );
  }, [offset, targetOffset, isMotionReduced, duration]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: offset.get(),
  }));

  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      role="img"
      accessible={isLabelled}
      aria-hidden={!isLabelled}
      aria-label={accessibilityLabel}
      style={[styles.gauge, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
