export const signIn = {
  email: {
    title: "Sign in to Remaison",
    message: "New here? This also signs you up.",
    label: "E-mail",
    placeholder: "you@example.com",
    invalid: "Enter an e-mail address like you@example.com",
    submit: "Send code",
  },
  code: {
    title: "Check your inbox",
    message: "Enter the 6-digit code we sent to",
    label: "6-digit code",
    hint: "Valid for 10 minutes. It may land in spam.",
    verifying: "Checking your code…",
    tooManyAttempts: "Too many attempts. Send a new code to continue.",
    resend: "Send a new code",
    resendIn: "New code in {{seconds}} s",
    editEmail: "Use another e-mail",
  },
  rateLimited: "Too many attempts",
  agreement: "By continuing, you agree to the following:",
};
