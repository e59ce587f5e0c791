export const paywall = {
  title: "Redesign it with PRO",
  summary: "All six tools, with no daily limit.",
  benefits: [
    "All six tools, indoors and out",
    "No daily limit on designs",
    "Keep your designs if you cancel",
  ],
  plansLabel: "Plans",
  loadingPlans: "Loading plans",
  plans: { weekly: "Weekly", yearly: "Yearly" },
  billed: { weekly: "Billed every week", yearly: "Billed once a year" },
  units: { day: "day", week: "week", month: "month", year: "year" },
  perPeriod: "per {{unit}}",
  trial: "{{length}}-{{unit}} free trial",
  savings: "Save {{percent}}%",
  chargeToday: "{{price}} today, then every {{unit}}",
  chargeAfterTrial: "Free today, {{price}} on {{date}}",
  subscribe: "Subscribe",
  purchasing: "Subscribing…",
  done: "Done",
  checkAgain: "Check again",
  renewalTerms:
    "Renews automatically at this price. To stop, cancel in your store account at least 24 hours before the trial or period ends.",
  restore: "Restore",
  restoring: "Restoring…",
  terms: "Terms",
  privacy: "Privacy",
  pastDue: "Your last payment didn't go through. To keep your plan, update it under Manage subscription.",
  unavailable: {
    title: "Plans are unavailable",
    message: "We couldn't get prices from the store. Check your connection.",
  },
  outcomes: {
    subscribed: { title: "PRO is active", message: "All six tools are yours." },
    awaitingPayment: {
      title: "Your payment is pending",
      message: "PRO starts as soon as the store approves it. You can close this screen.",
    },
    awaitingConfirmation: {
      title: "Confirming your purchase",
      message: "Your purchase is safe, and you won't be charged twice. We'll keep trying to turn on PRO.",
    },
    suspended: {
      title: "Your plan is paused or on hold",
      message: "You weren't charged. Resume it or update its payment under Manage subscription.",
    },
    inUse: {
      title: "Used by another account",
      message: "This subscription belongs to another Remaison account. Sign in with that account's e-mail.",
    },
    rejected: {
      title: "We couldn't verify this purchase",
      message: "Try Restore in a few minutes. If you were charged, the store can refund you.",
    },
    inactive: { title: "No active subscription", message: "The one on this store account has ended." },
    purchaseFailed: {
      title: "The purchase didn't go through",
      message: "Check your payment method in the store, then try again.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message: "This store account has no active Remaison subscription.",
    },
    restoreFailed: {
      title: "We couldn't check your purchases",
      message: "Make sure you're online and signed in to the store.",
    },
  },
};
