import * as fc from "fast-check";

import { createDesign } from "@test/factories";

import { selectLatestDesign } from "./designStatus";

test("updates that arrive in any order end at the final status", () => {
  const finalStatuses = fc.constantFrom("succeeded", "failed", "canceled" as const);
  const arrivalOrders = fc.shuffledSubarray([0, 0, 1, 1, 2], { minLength: 5 });

  const property = fc.property(finalStatuses, arrivalOrders, (finalStatus, order) => {
    const statuses = ["queued", "running", finalStatus] as const;
    const updates = order.map((index) => createDesign({ status: statuses[index] }));
    expect(updates.reduce(selectLatestDesign).status).toBe(finalStatus);
  });
  fc.assert(property, { seed: 7 });
});
