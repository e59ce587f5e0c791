export const photo = {
  yourPhoto: "Your photo",
  source: {
    tools: {
      interior: {
        heading: "Show us your room",
        tip: "Shoot from a corner in daylight, with the floor and two walls in view.",
      },
      exterior: {
        heading: "Show us your home",
        tip: "Step back until the whole front and the roofline fit in the frame.",
      },
      garden: {
        heading: "Show us your yard",
        tip: "Shoot from the door or patio, with the ground and the fence in view.",
      },
      furnish: {
        heading: "Show us a bare room",
        tip: "Show plenty of floor, so the furniture has somewhere to go.",
      },
      paint: {
        heading: "Show us your wall",
        tip: "Daylight with the lamps and flash off gives the truest color.",
      },
      replace: {
        heading: "Show us the piece",
        tip: "Keep the whole piece in view, with a little space around it.",
      },
    },
    library: "Photo library",
    camera: "Camera",
    preparing: "Preparing…",
    examples: "Try an example",
    example: "Example {{number}}",
    recentPhotos: "Your recent photos",
    recentPhoto: "Recent photo {{number}}",
  },
  problems: {
    libraryDenied: {
      title: "Photo access is off",
      message: "Allow Remaison to see the photos you choose.",
    },
    cameraDenied: {
      title: "Camera access is off",
      message: "Allow it to take a new photo.",
    },
    tooSmall: {
      title: "Photo too small",
      message: "Choose one that is at least 512 pixels on each side.",
    },
    panorama: {
      title: "This panorama is too long",
      message: "It would lose too much detail. Crop its ends and try again.",
    },
    tooLarge: {
      title: "Photo too large",
      message: "It is still over 10 MB after compression. Choose another one.",
    },
    unreadable: {
      title: "We couldn't open this photo",
      message: "It may be damaged, still in the cloud, or in a format we can't read. Try another one.",
    },
    captureFailed: {
      title: "We couldn't take the photo",
      message: "Hold still and try again.",
    },
  },
  purged: {
    photo: "Your phone cleared that photo to free up space. Please choose it again.",
    mask: "Your phone cleared the marked area to free up space. Please mark it again.",
  },
  camera: {
    shutter: "Take photo",
    flash: { off: "Flash: off", auto: "Flash: auto", on: "Flash: on" },
    unavailableTitle: "No camera available",
    unavailableMessage: "It may be in use by another app. You can choose a photo from your library instead.",
    chooseAnother: "Choose a photo",
  },
  preview: {
    title: "Use this photo?",
    replace: "Replace photo",
    nextMask: "Next, mark the area to change.",
    nextOptions: "Next, choose the look you want.",
  },
};
