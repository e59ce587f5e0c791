export const recents = {
  heading: "Recents",
  hint: "Tap a design to open it. Hold to delete.",
  today: "Today",
  yesterday: "Yesterday",
  offline: "Showing the designs saved on this phone.",
  syncFailed: "We couldn't update your designs.",
  empty: {
    title: "No designs yet",
    message: "Pick a room, your house or your garden to redesign. Every design is kept here.",
    action: "Create a design",
  },
  signedOut: {
    title: "Your designs live here",
    message: "Once you sign in, your designs appear on all your devices.",
  },
  loadFailed: {
    title: "We couldn't load your designs",
    message: "They're safe in your account. Check your connection and try again.",
  },
};
