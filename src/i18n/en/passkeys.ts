export const passkeys = {
  signIn: "Sign in with a passkey",
  add: "Add a passkey",
  unnamed: "Passkey",
  added: "Passkey added",
  created: "Added {{date}}",
  lastUsed: "Last used {{date}}",
  reload: "Couldn't load your passkeys. Retry",
  offer: {
    title: "Skip the code next time",
    message: "You're signed in. Next time, use a passkey.",
    benefits: [
      "Sign in with your face or fingerprint",
      "Nothing to type or remember",
      "E-mail codes keep working too",
    ],
  },
  removeHint: "Removes this passkey",
  remove: {
    title: "Remove this passkey?",
    message: "It will no longer sign you in. You can still use a code sent by e-mail.",
    confirmLabel: "Remove passkey",
  },
  failures: {
    signIn: "No passkey could be used on this phone. Sign in with your e-mail instead.",
    add: "We couldn't add a passkey. This phone may have one already, or its face or fingerprint unlock is off.",
  },
};
