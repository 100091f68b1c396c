// A phone has the app installed. A browser keeps a copy through mobile/serviceWorker.mjs.

async function fetchNewest(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  await (registration ? registration.update() : navigator.serviceWorker.register("/serviceWorker.js"));
}

// With no network, or in a window that allows no worker, the app runs as it is and tries again later.
const tryToFetchNewest = (): void => void (document.hidden || fetchNewest().catch(() => undefined));

export function keepOfflineCopy(): void {
  tryToFetchNewest();
  document.addEventListener("visibilitychange", tryToFetchNewest);
}
