import { renderRouter, screen, waitFor } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";

import { AppProviders } from "@/components/layout/AppProviders";

import { createAccount, createSubscription } from "./factories";
import { storeSession } from "./storeSession";
import { createTestServices } from "./testServices";

const SUBSCRIPTIONS = {
  free: null,
  pro: createSubscription(),
  lapsed: createSubscription({
    status: "expired",
    isEntitled: false,
    currentPeriodEnd: "2026-03-01T12:00:00Z",
  }),
};

interface RenderAppOptions {
  user?: "visitor" | keyof typeof SUBSCRIPTIONS;
  /** Pass the result of `createTestServices` to script responses before the first render. */
  context?: ReturnType<typeof createTestServices>;
}

/** Renders the real routes at `initialUrl`, with fake timers. */
export async function renderApp(
  initialUrl: string,
  { user = "visitor", context = createTestServices() }: RenderAppOptions = {},
) {
  if (user !== "visitor") {
    await storeSession(context.services);
    context.api.onGet("/account").reply(200, createAccount(SUBSCRIPTIONS[user]));
  }

  function Providers({ children }: PropsWithChildren) {
    return <AppProviders services={context.services}>{children}</AppProviders>;
  }

  const { getPathname } = await renderRouter("src/app", { initialUrl, wrapper: Providers });
  await waitFor(() => expect(screen.queryAllByRole("button")).not.toHaveLength(0));
  return { ...context, getPathname };
}
