import { gradients } from "./theme";

test.each(Object.entries(gradients))(
  "%s changes only alpha, so that it does not turn gray on iOS",
  (_, stops) => {
    const colorsWithoutAlpha = stops.map((stop) => stop.replace(/, [\d.]+\)$/, ""));

    expect(new Set(colorsWithoutAlpha).size).toBe(1);
  },
);
