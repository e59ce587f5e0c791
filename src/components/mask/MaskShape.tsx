import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/config/theme";
import type { MaskRaster } from "@/types/mask";
import { createRasterPath } from "@/utils/mask/svgPaths";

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
  const path = createRasterPath(raster);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${raster.width} ${raster.height}`}
      preserveAspectRatio={contentFit === "cover" ? "xMidYMid slice" : "xMidYMid meet"}
    >
      {outlineWidth !== undefined && (
        <Path d={path} fill="none" stroke={colors.onPhoto} strokeWidth={2 * outlineWidth} />
      )}
      <Path d={path} fill={color} />
    </Svg>
  );
});
