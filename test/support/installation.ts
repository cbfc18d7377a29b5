import { install } from '@/bench/support/installation';

const kept = [];
afterEach(async () => {
  for (const resource of kept.splice(0).reverse()) await resource.close();
});

/** Closes it after the test. */
export function keep(resource) {
  kept.push(resource);
  return resource;
}

/** The production build, from `npm run build`, not yet started. */
export async function installAidbell() {
  return keep(await install());
}

export function sosAt({ siteId }, rest = {}) {
  return { body: { level: 'conscious', siteId, ...rest } };
}

/** 'ok', or the code of the refusal. */
export function outcomeOf(call) {
  return call.then(
    () => 'ok',
    failure => failure.error?.code ?? Promise.reject(failure)
  );
}
