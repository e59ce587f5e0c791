import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { setSessionTokens } from "@/stores/sessionStore";
import { formatLongDate } from "@/utils/formatLongDate";
import { createAccount, createSubscription, USER_ID } from "@test/factories";
import { createMockBilling, STORE_PURCHASE, WEEKLY_OFFER, YEARLY_OFFER } from "@test/mockBilling";
import { renderApp } from "@test/renderApp";
import { createTestServices } from "@test/testServices";

const DAY_MS = 86_400_000;

let billing = createMockBilling();

beforeEach(() => {
  billing = createMockBilling();
});

async function openPaywall() {
  const context = createTestServices({ billing });

  function acceptPurchases() {
    context.api.onPost("/subscriptions/sync").reply(() => {
      context.api.onGet("/account").reply(200, createAccount(createSubscription()));
      return [200, createSubscription()];
    });
  }

  acceptPurchases();
  return { ...(await renderApp("/paywall", { user: "free", context })), acceptPurchases };
}

async function pressSubscribe() {
  await screen.findByRole("radio", { name: /Yearly/ });
  await fireEvent.press(screen.getByRole("button", { name: "Subscribe" }));
}

test("a plan with a trial names the date and amount of the first charge", async () => {
  await openPaywall();

  const chargeDate = formatLongDate(new Date(Date.now() + 7 * DAY_MS));
  expect(await screen.findByText(`Free today, $40.00 on ${chargeDate}`)).toBeOnTheScreen();
});

test("no trial is mentioned to an account that the store offers none", async () => {
  billing.getPlans.mockResolvedValue([{ ...YEARLY_OFFER, trial: null }, WEEKLY_OFFER]);
  await openPaywall();

  expect(await screen.findByText("$40.00 today, then every year")).toBeOnTheScreen();
  expect(screen.queryByText(/free trial/)).toBeNull();
});

test("Subscribe buys the selected plan for the account", async () => {
  await openPaywall();
  await fireEvent.press(await screen.findByRole("radio", { name: /Weekly/ }));

  await pressSubscribe();

  expect(billing.purchase.mock.calls).toEqual([["weekly", USER_ID]]);
});

test("a confirmed purchase returns to the opening screen", async () => {
  const { getPathname } = await openPaywall();

  await pressSubscribe();

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("a pending payment offers no second purchase", async () => {
  billing.purchase.mockResolvedValue({ kind: "pending" });
  await openPaywall();

  await pressSubscribe();

  expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("Subscribe explains a subscription that is paused or on hold", async () => {
  billing.purchase.mockResolvedValue({ kind: "suspended" });
  await openPaywall();

  await pressSubscribe();

  expect(await screen.findByText("Your plan is paused or on hold")).toBeOnTheScreen();
});

test("Retry loads plans that were unavailable", async () => {
  billing.getPlans.mockRejectedValueOnce(new Error("store unavailable"));
  await openPaywall();
  await screen.findByText("Plans are unavailable");

  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findAllByRole("radio")).toHaveLength(2);
});

test("canceling the store's sheet shows no error", async () => {
  billing.purchase.mockResolvedValue({ kind: "canceled" });
  await openPaywall();

  await pressSubscribe();

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeEnabled();
  expect(screen.queryByText(/didn't go through/)).toBeNull();
});

test("a store failure is reported", async () => {
  billing.purchase.mockRejectedValue(new Error("payment declined"));
  await openPaywall();

  await pressSubscribe();

  expect(await screen.findByText("The purchase didn't go through")).toBeOnTheScreen();
});

test("a pending payment closes the Paywall once the store approves it", async () => {
  billing.purchase.mockResolvedValue({ kind: "pending" });
  const { getPathname } = await openPaywall();
  await pressSubscribe();
  await screen.findByText("Your payment is pending");

  billing.getStatus.mockResolvedValue(STORE_PURCHASE);
  await act(() => billing.addChangeListener.mock.lastCall![0]());

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("a charged purchase that the server has not confirmed is checked again, not bought again", async () => {
  const { api, acceptPurchases, getPathname } = await openPaywall();
  api.onPost("/subscriptions/sync").networkError();
  await pressSubscribe();
  await screen.findByText("Confirming your purchase");

  acceptPurchases();
  billing.getStatus.mockResolvedValue(STORE_PURCHASE);
  await fireEvent.press(screen.getByRole("button", { name: "Check again" }));

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("an unconfirmed purchase is sent to the server on the next launch", async () => {
  billing.getStatus.mockResolvedValue(STORE_PURCHASE);

  await openPaywall();

  await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith(STORE_PURCHASE));
});

test("Restore says when there is nothing to restore", async () => {
  await openPaywall();

  await fireEvent.press(screen.getByRole("button", { name: "Restore" }));

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

test("Restore says when another account uses the subscription", async () => {
  billing.restore.mockResolvedValue(STORE_PURCHASE);
  const { api } = await openPaywall();
  api.onPost("/subscriptions/sync").reply(409, { code: "subscription_in_use" });

  await fireEvent.press(screen.getByRole("button", { name: "Restore" }));

  expect(await screen.findByText("Used by another account")).toBeOnTheScreen();
});

test("a visitor who follows a link to the Paywall signs in first", async () => {
  const { getPathname } = await renderApp("/paywall");

  await waitFor(() => expect(getPathname()).toBe("/sign-in"));
});

test("the end of the session closes the screens above the tabs", async () => {
  const { getPathname } = await openPaywall();

  await act(() => setSessionTokens(null));

  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("a purchase that fails after the Paywall has closed is announced", async () => {
  const purchase = Promise.withResolvers<never>();
  billing.purchase.mockReturnValue(purchase.promise);
  await openPaywall();
  await screen.findByRole("radio", { name: /Yearly/ });
  // Unlike fireEvent, userEvent does not wait for the handler's promise.
  await userEvent.press(screen.getByRole("button", { name: "Subscribe" }));
  await fireEvent.press(screen.getByRole("button", { name: "Close" }));

  await act(async () => purchase.reject(new Error("store unavailable")));

  expect(await screen.findByText("The purchase didn't go through")).toBeOnTheScreen();
});
