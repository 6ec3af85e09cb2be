export const device = {
  location: {
    title: 'Use your location?',
    body: 'Card Show checks which show you are at. Your position stays on this device, except when you enter as a vendor, and it is never stored.',
    allow: 'Continue',
    decline: 'Not now',
  },
} as const;
