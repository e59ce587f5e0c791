export const generation = {
  titles: {
    interior: "Redesigning your {{room}}",
    exterior: "Refreshing your facade",
    garden: "Planting your garden",
    furnish: "Furnishing your {{room}}",
    paint: "Painting it {{color}}",
    replace: "Swapping your piece",
  },
  rooms: {
    living_room: "living room",
    bedroom: "bedroom",
    kitchen: "kitchen",
    bathroom: "bathroom",
    dining: "dining room",
    office: "office",
    kids_room: "kids' room",
  },
  stages: {
    queued: "Waiting for its turn",
    running: "Working on it",
    reconnecting: "Reconnecting…",
  },
  progress: "Progress",
  photo: "Your photo",
  keepBrowsing: "Keep browsing",
  keepBrowsingHint: "No need to wait here. It lands in Recents.",
  failures: {
    model_error: {
      title: "That one didn't work out",
      message: "Something went wrong while making your design. Another try usually works.",
    },
    timeout: {
      title: "This took too long",
      message: "Your design wasn't ready in time. Your photo and choices are still here.",
    },
    content_refused: {
      title: "We can't make this design",
      message: "This photo or description can't be used. Go back and try a different one.",
    },
    storage_error: {
      title: "We couldn't store your design",
      message: "The problem is on our side. Wait a moment, then try again.",
    },
    canceled: {
      title: "This design was canceled",
      message: "Your photo and choices are still here if you'd like another try.",
    },
  },
  toast: {
    succeeded: "Design ready",
    failed: "Your design couldn't be made",
    view: "View",
    details: "Details",
  },
};
