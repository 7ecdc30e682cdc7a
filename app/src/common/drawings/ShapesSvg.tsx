import { memo, useId, type ReactNode } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import type { Size } from "../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../theme/palette";
import { FONT_FAMILIES } from "../theme/typography";
import { TOOL_FILL, type Shape } from "./shapes";

type Props = { shapes: readonly Shape[]; size: Size };

const SvgShape = memo(function SvgShape(shape: Shape): ReactNode {
  switch (shape.kind) {
    case "path": {
      const { kind, ...attributes } = shape;
      return <Path strokeLinecap="round" strokeLinejoin="round" {...attributes} />;
    }
    case "circle": {
      const { kind, ...attributes } = shape;
      return <Circle {...attributes} />;
    }
    case "rect": {
      const { kind, ...attributes } = shape;
      return <Rect {...attributes} />;
    }
    case "text": {
      const { kind, text, weight, ...attributes } = shape;
      return (
        <Text fontFamily={FONT_FAMILIES[weight]} {...attributes}>
          {text}
        </Text>
      );
    }
  }
});

export function ShapesSvg({ shapes, size }: Props): ReactNode {
  const gradientId = useId().replace(/\W/g, "");
  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {shapes.some((shape) => shape.fill === TOOL_FILL) && (
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={DRAWING_PALETTE.toolLight} />
            <Stop offset="1" stopColor={DRAWING_PALETTE.toolDark} />
          </LinearGradient>
        </Defs>
      )}
      {shapes.map((shape, index) => {
        const fill = shape.fill === TOOL_FILL ? `url(#${gradientId})` : (shape.fill ?? "none");
        return <SvgShape key={index} {...shape} fill={fill} />;
      })}
    </Svg>
  );
}
