export const connection = {
  offline: { title: "You're offline", message: "Reconnect to generate designs." },
  unreachable: { title: "Can't reach Remaison", message: "We'll keep trying." },
  pictureUnavailable: "Picture not available right now",
};
