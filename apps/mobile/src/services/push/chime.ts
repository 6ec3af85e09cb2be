import chimeUrl from '../../../assets/chime.wav';

/** Readies a browser's sound for alerts, and returns what plays it. */
export function prepareChime(): () => Promise<void> {
  // Opening an AudioContext would hold the page up just as a burst of pings is being drawn.
  const chime = new Audio();

  // From memory, since Safari asks for audio in ranges, which the service worker's cache does not serve.
  const fetchSound = (): Promise<unknown> =>
    fetch(chimeUrl)
      .then(async (reply) => reply.ok && (chime.src = URL.createObjectURL(await reply.blob())))
      .catch(() => undefined);
  void fetchSound();

  // WebKit lets an element play by itself only after that same element was loaded or played during a tap.
  window.addEventListener('click', () => chime.load(), { capture: true, once: true });

  return async () => {
    if (!chime.src) await fetchSound();
    await chime.play().catch(() => undefined);
  };
}
