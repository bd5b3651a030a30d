import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../../../theme';
import { useTheme } from '../../../ui';
import { type Arrow, type ArrowKind, buildArrowPath } from '../geometry/arrows';
import { NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import type { BarDraft } from '../gestures/useBarDrag';
import type { Viewport } from '../gestures/useViewport';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARROW_COLORS: Record<ArrowKind, ColorToken> = {
  satisfied: 'strokeEmphasis',
  blocking: 'strokeControl',
  critical: 'statusCritical',
};

interface DependencyArrowsProps {
  arrows: readonly Arrow[];
  viewport: Viewport;
  draft: SharedValue<BarDraft | null>;
}

function ArrowPath({
  arrows,
  viewport: { scale, scrollY, width, height },
  draft,
  kind,
}: DependencyArrowsProps & { kind: ArrowKind }) {
  const { graphicColors } = useTheme();
  const ownArrows = arrows.filter((arrow) => arrow.kind === kind);
  const pathProps = useAnimatedProps(() => {
    const frame = { scale: scale.get(), scrollY: scrollY.get(), draft: draft.get(), width, height };
    return { d: buildArrowPath(ownArrows, frame) };
  });
  return (
    <AnimatedPath
      testID={`${kind}-arrows`}
      animatedProps={pathProps}
      fill="none"
      stroke={graphicColors[ARROW_COLORS[kind]]}
      strokeWidth={kind === 'critical' ? 1.75 : 1.25}
      strokeLinejoin="round"
    />
  );
}

/** One canvas the size of the viewport, whose paths a worklet redraws. */
export const DependencyArrows = memo(function DependencyArrows(props: DependencyArrowsProps) {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={props.viewport.width} height={props.viewport.height}>
        <ArrowPath {...props} kind="satisfied" />
        <ArrowPath {...props} kind="blocking" />
        <ArrowPath {...props} kind="critical" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, left: NAME_COLUMN_WIDTH, pointerEvents: 'none' },
});
