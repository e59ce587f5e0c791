export const settings = {
  visitor: {
    title: "Keep your ideas together",
    message: "Sign in to make designs, see them on any phone and restore PRO.",
  },
  accountOffline: "Your account will appear once Remaison can be reached.",
  plan: {
    free: { title: "No subscription", detail: "PRO unlocks all six tools." },
    active: "PRO · {{plan}}",
    trial: "PRO free trial · {{plan}}",
    renews: "Renews on {{date}}",
    firstCharge: "First charge on {{date}}",
    ends: "Ends on {{date}} and won't renew",
    past_due: { title: "Payment problem", detail: "PRO is paused for now." },
    canceled: { title: "PRO was canceled", detail: "Your designs are still yours." },
    expired: { title: "PRO has expired", detail: "It ended on {{date}}" },
  },
  updatePayment: "Update payment method",
  groups: { subscription: "Subscription", passkeys: "Passkeys", account: "Account", about: "About" },
  manageSubscription: "Manage subscription",
  restorePurchases: "Restore purchases",
  signOut: {
    label: "Sign out",
    confirmation: {
      title: "Sign out?",
      message: "Remaison's copies are removed from this phone. Your designs stay in your account.",
      confirmLabel: "Sign out",
    },
  },
  deleteDesigns: {
    label: "Delete all designs",
    confirmation: {
      title: "Delete all designs?",
      message:
        "Every design and the photos behind them are deleted for good. Pictures you saved to your library stay.",
      confirmLabel: "Delete all",
    },
    done: "All designs deleted",
  },
  deleteAccount: {
    label: "Delete account",
    confirmation: {
      title: "Delete your account?",
      message: "Your designs, photos and passkeys are deleted for good.",
      confirmLabel: "Delete my account",
    },
    billingWarning: {
      title: "This doesn't cancel a subscription",
      message: "The store bills you until you cancel.",
    },
    done: "Your account has been deleted",
  },
  about: "Remaison shows how a room, facade or garden could look, from one photo.",
  disclaimer:
    "Designs are for inspiration only and may be inaccurate. Check measurements, materials and safety with a professional before you start.",
  terms: "Terms of use",
  privacy: "Privacy policy",
  version: "Remaison {{version}}",
  linkFailed: "We couldn't open that. Try again.",
};
