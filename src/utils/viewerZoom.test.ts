import * as fc from "fast-check";

import { limitZoom, MAX_VIEWER_SCALE, scaleZoom } from "./viewerZoom";

const PROPERTY_OPTIONS = { seed: 7 };
const VIEWPORT = { width: 393, height: 852 };
const PICTURE = { width: 393, height: 295 };
const offsets = fc.integer({ min: -2000, max: 2000 });
const factors = fc.double({ min: 0.05, max: 20, noNaN: true });
const zooms = fc.record({
  scale: fc.double({ min: 1, max: MAX_VIEWER_SCALE, noNaN: true }),
  x: offsets,
  y: offsets,
});

test("the point under the fingers stays in place while scaling", () => {
  const property = fc.property(zooms, factors, offsets, (zoom, factor, focalX) => {
    const scaled = scaleZoom(zoom, factor, focalX, 0);
    expect((focalX - scaled.x) / scaled.scale).toBeCloseTo((focalX - zoom.x) / zoom.scale);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the scale stays between the fitted size and the maximum", () => {
  const property = fc.property(zooms, factors, (zoom, factor) => {
    const { scale } = scaleZoom(zoom, factor, 0, 0);
    return scale >= 1 && scale <= MAX_VIEWER_SCALE;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a picture as wide as the viewport cannot be dragged to show a gap beside it", () => {
  const property = fc.property(zooms, (zoom) => {
    const { scale, x } = limitZoom(zoom, PICTURE, VIEWPORT);
    expect((PICTURE.width * scale) / 2 - Math.abs(x)).toBeGreaterThan(VIEWPORT.width / 2 - 0.001);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
