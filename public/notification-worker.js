// Passes clicks on notifications to the page. It caches nothing, and holds no
// push subscription.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', event => {
  event.notification.close();
  const { emergencyId } = event.notification.data;
  event.waitUntil(passOn(emergencyId, event.action || 'open'));
});

async function passOn(emergencyId, action) {
  const [page] = await self.clients.matchAll({ includeUncontrolled: true });
  if (!page) {
    const path = emergencyId ? `emergencies/${emergencyId}` : '';
    return self.clients.openWindow(self.registration.scope + path);
  }
  if (emergencyId) page.postMessage({ emergencyId, action });
  if (action !== 'decline') return page.focus();
}
