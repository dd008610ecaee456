const MAX_PHONE_WIDTH = 500;
const URL_SYNC_INTERVAL_MS = 250;

export function shouldMountPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/**
 * Loads the app in a phone-sized iframe, so that window dimensions and modals have the size that
 * they have on a phone. Its styles are in `dev/public/index.html`.
 */
export function mountPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.id = 'phone-frame';
  frame.title = 'Platea';
  frame.src = location.href;
  document.getElementById('root')?.append(frame);

  // `history.pushState` fires no event, so the frame's URL is polled. A reload then keeps the route.
  setInterval(() => {
    const frameUrl = frame.contentDocument?.URL;
    if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href) {
      history.replaceState(null, '', frameUrl);
    }
  }, URL_SYNC_INTERVAL_MS);
}
