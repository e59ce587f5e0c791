import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import type { MaskRaster, Point } from "@/types/mask";
import { applyOperation, createEmptyRaster } from "@/utils/mask/raster";

import { MaskShape } from "./MaskShape";

function addDisc(raster: MaskRaster, center: Point) {
  return applyOperation(raster, { kind: "brush", stroke: { points: [center], radius: 10 } });
}

test("a stroke renders only the block that it changes", async () => {
  const emptyRaster = createEmptyRaster({ width: 1024, height: 768 });
  const raster = addDisc(addDisc(emptyRaster, { x: 100, y: 100 }), { x: 900, y: 600 });
  await render(<MaskShape raster={raster} color="red" />);
  const renderPath = jest.spyOn(Path.prototype, "render");

  await screen.rerender(<MaskShape raster={addDisc(raster, { x: 150, y: 100 })} color="red" />);

  expect(renderPath).toHaveBeenCalledTimes(1);
});
