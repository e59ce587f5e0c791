export const common = {
  appName: "Remaison",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  continue: "Continue",
  retry: "Retry",
  delete: "Delete",
  notNow: "Not now",
  openSettings: "Open settings",
  signIn: "Sign in",
  before: "Before",
  after: "After",
  illustration: "Illustration",
  pro: "PRO",
  loading: "Loading",
  disclaimer:
    "A visualization only. Check measurements, materials and safety with a professional before you start.",
  tabs: { create: "Create", recents: "Recents", settings: "Settings" },
  notFound: {
    title: "This page has moved out",
    message: "The link doesn't lead anywhere in Remaison.",
    action: "Go to Create",
  },
  crash: {
    title: "Something went wrong",
    message: "Your designs are safe. Try opening this screen again.",
  },
};
