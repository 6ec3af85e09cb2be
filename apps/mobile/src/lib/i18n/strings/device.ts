export const device = {
  location: {
    title: 'Use your location?',
    body: 'Card Show checks which show you are at. Your position stays on this device, except when you enter as a vendor, and it is never stored.',
    allow: 'Continue',
    decline: 'Not now',
  },
  arrivals: {
    switch: 'Tell me when I reach a show',
    detail: 'Works while the app is closed',
    detailOnIos: 'Works while the app is in the background, until you or iOS close it',
    askTitle: 'Use your location in the background?',
    askBody:
      'Your phone watches for nearby shows by itself, and sends your position nowhere. Choose "Always" or "Allow all the time" when it asks.',
    refused: 'Set location to "Always" in your phone\'s settings, then try again',
    title: "You're at {{show}}",
    body: 'Tap to join',
  },
  photos: {
    noCamera: "Allow the camera in your phone's settings, or choose a photo instead",
    unreadable: "This device can't open that picture. Save it as a JPEG or PNG, and try again",
  },
  channels: {
    pings: 'Incoming pings',
    answers: 'Answers to your pings',
    deals: 'Deals and ratings',
    searches: 'Searches for your stock',
    messages: 'Messages',
    raffles: 'Raffles',
    arrivals: 'Arriving at a show',
    whileOpen: 'While the app is open',
  },
  whileLocked: {
    switch: 'Get pings while the phone is locked',
    detail: 'Uses more battery until you leave the show',
    title: 'Listening for pings',
    body: 'To stop, open Ping alerts or leave the show',
    onIos: 'An iPhone gets pings only while Card Show is on screen. Keep Incoming open: it stays awake.',
    onWeb:
      "A phone's browser gets pings for sure only while Card Show is on screen, and is silent until you have tapped the page.",
  },
  awake: {
    needsTap: 'Tap here to keep the screen on and hear pings',
    refused: 'The screen may sleep, so turn off auto-lock',
  },
  keychain: {
    title: "Can't open your account",
    body: 'Nothing is lost. Try again, or restart your phone',
  },
  buttons: { have: 'Have', not: "Don't have" },
  answerFailed: "Your answer didn't get through",
  watchAway: 'Enter a show as a vendor on your phone',
} as const;
