/** Lets the phone page receive a storage event before it reacts to the change. */
const STORAGE_EVENT_DELAY_MS = 100;

function getPhoneWindow(): Window | null | undefined {
  return document.querySelector('iframe')?.contentWindow;
}

export function simulateForeground(): void {
  setTimeout(
    () => getPhoneWindow()?.phoneControls?.simulateForeground(),
    STORAGE_EVENT_DELAY_MS,
  );
}

export function restartApp(): void {
  getPhoneWindow()?.location.reload();
}
