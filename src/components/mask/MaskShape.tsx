import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { colors } from "@/config/theme";
import type { MaskRaster } from "@/types/mask";
import { createBlockTracer } from "@/utils/mask/svgPaths";

const MemoizedPath = memo(Path);

interface MaskShapeProps {
  raster: MaskRaster;
  color: string;
  /** In photo pixels. The outline keeps the mask visible on a surface of its own color. */
  outlineWidth?: number;
  contentFit?: "cover" | "contain";
}

/** The marked pixels in an opaque color, filling the parent as the photo does. */
export const MaskShape = memo(function MaskShape({
  raster,
  color,
  outlineWidth,
  contentFit = "contain",
}: MaskShapeProps): ReactNode {
  const { width, height } = raster;
  const traceBlocks = useMemo(() => createBlockTracer({ width, height }), [width, height]);
  const blocks = traceBlocks(raster).map(
    (path, index) => path !== "" && <MemoizedPath key={index} d={path} />,
  );

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio={contentFit === "cover" ? "xMidYMid slice" : "xMidYMid meet"}
    >
      {/* Every rectangle of a path is stroked. The fill then covers all but the outer half of the outline. */}
      {outlineWidth !== undefined && (
        <G fill="none" stroke={colors.onPhoto} strokeWidth={2 * outlineWidth}>
          {blocks}
        </G>
      )}
      <G fill={color}>{blocks}</G>
    </Svg>
  );
});
