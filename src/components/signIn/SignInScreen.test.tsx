import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useSessionStore } from "@/stores/sessionStore";
import { createAccount, createSubscription, createTokens, USER_ID } from "@test/factories";
import { createMockPasskeys, CREDENTIAL } from "@test/mockPasskeys";
import { pressControl } from "@test/pressControl";
import { renderApp } from "@test/renderApp";
import { createTestServices } from "@test/testServices";

async function openSignIn(url = "/sign-in", isPasskeySupported = true) {
  const passkeys = { ...createMockPasskeys(), isSupported: isPasskeySupported };
  const context = createTestServices({ passkeys });
  context.api.onPost("/auth/code/request").reply(204);
  context.api.onPost("/auth/code/verify").reply(200, createTokens());
  context.api.onPost(/passkey.*options/).reply(200, { challenge: "challenge" });
  context.api.onPost("/auth/passkey/registration/verify").reply(201);
  context.api.onPost("/auth/passkey/sign-in/verify").reply(200, createTokens());
  context.api.onGet("/account").reply(200, createAccount(null));
  const app = await renderApp(url, { context });

  function getBodies(path: string) {
    return context.api.history.post
      .filter((request) => request.url === path)
      .map(({ data }) => JSON.parse(data));
  }

  return { ...app, passkeys, getBodies };
}

async function submitEmail(email = "user@example.com") {
  await fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  await pressControl("Send code");
}

async function enterCode(text = "123456") {
  await fireEvent.changeText(await screen.findByLabelText("6-digit code"), text);
}

async function waitForAnnouncement(pattern: RegExp) {
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(pattern)),
  );
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

describe("the e-mail step", () => {
  test("an invalid address is named beside the field and not sent", async () => {
    const { getBodies } = await openSignIn();

    await submitEmail("user@example");

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(getBodies("/auth/code/request")).toEqual([]);
  });

  test("the screen reader announces an invalid address", async () => {
    await openSignIn();

    await submitEmail("user@example");

    await waitForAnnouncement(/Enter an e-mail address/);
  });

  test("the address is sent in lowercase without spaces", async () => {
    const { getBodies } = await openSignIn();

    await submitEmail("  User@Example.COM ");

    await waitFor(() => expect(getBodies("/auth/code/request")).toEqual([{ email: "user@example.com" }]));
  });

  test("an unreachable server is reported", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/request").networkError();

    await submitEmail();

    expect(await screen.findByText(/Can't reach Remaison/)).toBeOnTheScreen();
  });

  test("Retry after a timeout requests the code again", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/request").timeout();
    await submitEmail();
    await screen.findByText(/took too long/);
    api.onPost("/auth/code/request").reply(204);

    await pressControl("Retry");

    expect(await screen.findByText("Check your inbox")).toBeOnTheScreen();
  });

  test("a rate limit names the wait", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/request").reply(429, { code: "rate_limited", retryAfter: 130 });

    await submitEmail();

    expect(await screen.findByText(/Please wait 3 min/)).toBeOnTheScreen();
  });
});

describe("the code step", () => {
  test("a code pasted with a space is verified", async () => {
    const { getBodies } = await openSignIn();
    await submitEmail();

    await enterCode("123 456");

    await screen.findByText("Skip the code next time");
    expect(getBodies("/auth/code/verify")).toEqual([{ email: "user@example.com", code: "123456" }]);
  });

  test("a wrong code shows an error and empties the cells", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/verify").reply(401, { code: "invalid_code", attemptsRemaining: 4 });
    await submitEmail();

    await enterCode();

    expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("the screen reader announces a wrong code", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/verify").reply(401, { code: "invalid_code", attemptsRemaining: 4 });
    await submitEmail();

    await enterCode();

    await waitForAnnouncement(/That code is wrong/);
  });

  test("the last wrong attempt offers a new code at once", async () => {
    const { api } = await openSignIn();
    api.onPost("/auth/code/verify").reply(401, { code: "invalid_code", attemptsRemaining: 0 });
    await submitEmail();

    await enterCode();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
  });

  test("a new code can be sent when the countdown ends", async () => {
    const { getBodies } = await openSignIn();
    await submitEmail();
    expect(await screen.findByRole("button", { name: /New code in/ })).toBeDisabled();

    await act(() => jest.advanceTimersByTime(30_000));
    await pressControl("Send a new code");

    await waitFor(() => expect(getBodies("/auth/code/request")).toHaveLength(2));
  });

  test("going back keeps the typed address", async () => {
    await openSignIn();
    await submitEmail();

    await pressControl("Use another e-mail");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("user@example.com");
  });
});

describe("passkeys", () => {
  test("accepting the offer registers the credential", async () => {
    const { getBodies, getPathname } = await openSignIn();
    await submitEmail();
    await enterCode();

    await pressControl("Add a passkey");

    await waitFor(() => expect(getPathname()).toBe("/"));
    expect(getBodies("/auth/passkey/registration/verify")).toMatchObject([{ credential: CREDENTIAL }]);
  });

  test("a passkey signs in without typing", async () => {
    const { getPathname } = await openSignIn();

    await pressControl("Sign in with a passkey");

    await waitFor(() => expect(getPathname()).toBe("/"));
    expect(useSessionStore.getState().userId).toBe(USER_ID);
  });

  test("a failure of the platform points to the e-mail", async () => {
    const { passkeys } = await openSignIn();
    passkeys.getCredential.mockRejectedValue(new Error("NoCredentials"));

    await pressControl("Sign in with a passkey");

    expect(await screen.findByText(/Sign in with your e-mail instead/)).toBeOnTheScreen();
  });

  test("a phone without passkeys gets no offer", async () => {
    const { getPathname } = await openSignIn("/sign-in", false);
    await submitEmail();

    await enterCode();

    await waitFor(() => expect(getPathname()).toBe("/"));
  });
});

test.each([
  ["the Paywall for a free account", null, "/paywall"],
  ["the opening screen for a subscriber", createSubscription(), "/"],
])("next=paywall leads to %s", async (_, subscription, expectedPathname) => {
  const { api, getPathname } = await openSignIn("/sign-in?next=paywall");
  api.onGet("/account").reply(200, createAccount(subscription));

  await pressControl("Sign in with a passkey");

  await waitFor(() => expect(getPathname()).toBe(expectedPathname));
});

describe("opening Sign-in again", () => {
  async function reopenSignIn() {
    await pressControl("Close");
    await pressControl("Get PRO");
  }

  test("asks for the code that was already sent", async () => {
    await openSignIn();
    await submitEmail();
    await screen.findByLabelText("6-digit code");

    await reopenSignIn();

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
  });

  test("asks for the e-mail once the code has expired", async () => {
    await openSignIn();
    await submitEmail();
    await screen.findByLabelText("6-digit code");
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await reopenSignIn();

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });
});
