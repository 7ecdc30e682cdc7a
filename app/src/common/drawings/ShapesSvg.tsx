import { useId, type ReactNode } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import type { Size } from "../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../theme/palette";
import { FONT_FAMILIES } from "../theme/typography";
import { TOOL_FILL, type Shape } from "./shapes";

type Props = { shapes: readonly Shape[]; size: Size };

function renderShape(shape: Shape, fill: string, key: number): ReactNode {
  switch (shape.kind) {
    case "path": {
      const { kind, ...attributes } = shape;
      return (
        <Path key={key} strokeLinecap="round" strokeLinejoin="round" {...attributes} fill={fill} />
      );
    }
    case "circle": {
      const { kind, ...attributes } = shape;
      return <Circle key={key} {...attributes} fill={fill} />;
    }
    case "rect": {
      const { kind, ...attributes } = shape;
      return <Rect key={key} {...attributes} fill={fill} />;
    }
    case "text": {
      const { kind, text, weight, ...attributes } = shape;
      return (
        <Text key={key} fontFamily={FONT_FAMILIES[weight]} {...attributes} fill={fill}>
          {text}
        </Text>
      );
    }
  }
}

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
        return renderShape(shape, fill, index);
      })}
    </Svg>
  );
}
