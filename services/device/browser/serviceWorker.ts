import { WEB_APP_URL } from '@/constants/configuration';

/** Gives nothing where the browser allows no worker, as over plain HTTP. */
export async function startServiceWorker(): Promise<
  ServiceWorkerRegistration | undefined
> {
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  // A first visit loads its code before there is a worker to keep a copy.
  workers?.addEventListener('controllerchange', () =>
    workers.controller?.postMessage(
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .filter(({ initiatorType }) => initiatorType === 'script')
        .map(({ name }) => name)
    )
  );
  return workers
    ?.register(`${WEB_APP_URL}/service-worker.js`)
    .then(() => workers.ready)
    .catch(() => undefined);
}
