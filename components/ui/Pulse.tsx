import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { isMotionReduced, PULSE_MIN_OPACITY, PULSE_MS } from './motion';

/** A view whose opacity fades out and in. */
export function Pulse({ style, ...props }: ViewProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced()) return undefined;
    const options = { duration: PULSE_MS, useNativeDriver: true, isInteraction: false };
    const steps = [PULSE_MIN_OPACITY, 1].map((toValue) =>
      Animated.timing(opacity, { ...options, toValue }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View {...props} style={[style, { opacity }]} />;
}
