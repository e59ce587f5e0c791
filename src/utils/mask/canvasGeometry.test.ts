import * as fc from "fast-check";

import { createNumberArbitrary, PROPERTY_OPTIONS } from "@test/maskArbitraries";

import {
  findPixel,
  FITTED_ZOOM,
  getDisplayScale,
  MAX_ZOOM_SCALE,
  scaleZoom,
  toPhotoPoint,
  translateZoom,
} from "./canvasGeometry";

const TOLERANCE = 1e-6;

function createSizeArbitrary(min: number, max: number) {
  return fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
}

const layoutArbitrary = fc.record({
  viewport: createSizeArbitrary(200, 700),
  photo: createSizeArbitrary(512, 1536),
});
const pointArbitrary = fc.record({
  x: createNumberArbitrary(-900, 900),
  y: createNumberArbitrary(-900, 900),
});
const gesturesArbitrary = fc.array(
  fc.record({ factor: createNumberArbitrary(0.25, 4), focalPoint: pointArbitrary, change: pointArbitrary }),
);
const zoomedLayoutArbitrary = fc.tuple(layoutArbitrary, gesturesArbitrary).map(([layout, gestures]) => ({
  layout,
  zoom: gestures.reduce(
    (zoom, { factor, focalPoint, change }) =>
      translateZoom(layout, scaleZoom(layout, zoom, factor, focalPoint), change),
    FITTED_ZOOM,
  ),
}));

test("unzoomed, the whole photo is visible and touches two opposite edges of the viewport", () => {
  const property = fc.property(layoutArbitrary, (layout) => {
    const topLeft = toPhotoPoint(layout, FITTED_ZOOM, { x: 0, y: 0 });
    expect(Math.max(topLeft.x, topLeft.y)).toBeCloseTo(0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the scale stays between the fitted size and the maximum", () => {
  const property = fc.property(
    zoomedLayoutArbitrary,
    ({ zoom }) => zoom.scale >= 1 && zoom.scale <= MAX_ZOOM_SCALE,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("no gesture opens a gap beside a photo that is wider than the viewport, or moves a narrower one", () => {
  const property = fc.property(zoomedLayoutArbitrary, ({ layout, zoom }) => {
    const { photo, viewport } = layout;
    if (photo.width * getDisplayScale(layout, zoom.scale) <= viewport.width) return zoom.x === 0;
    const left = toPhotoPoint(layout, zoom, { x: 0, y: 0 }).x;
    const right = toPhotoPoint(layout, zoom, { x: viewport.width, y: 0 }).x;
    return left >= -TOLERANCE && right <= photo.width + TOLERANCE;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("zooming in keeps the photo point under the fingers", () => {
  const layout = { viewport: { width: 400, height: 300 }, photo: { width: 1280, height: 960 } };
  const focalArbitrary = fc.record({ x: createNumberArbitrary(0, 400), y: createNumberArbitrary(0, 300) });
  const pinchArbitrary = fc.tuple(createNumberArbitrary(1, 3), focalArbitrary);
  const property = fc.property(pinchArbitrary, pinchArbitrary, (firstPinch, [factor, focalPoint]) => {
    const zoom = scaleZoom(layout, FITTED_ZOOM, ...firstPinch);
    const { x, y } = toPhotoPoint(layout, zoom, focalPoint);
    expect(toPhotoPoint(layout, scaleZoom(layout, zoom, factor, focalPoint), focalPoint)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [
    { x: 99.9, y: 0.2 },
    { x: 99, y: 0 },
  ],
  [{ x: 100, y: 10 }, null],
  [{ x: 10, y: -0.1 }, null],
])("the point %j of a 100x50 photo is in the pixel %j", (point, expectedPixel) => {
  expect(findPixel({ width: 100, height: 50 }, point)).toEqual(expectedPixel);
});
