self.addEventListener('notificationclick', event => {
  event.notification.close();
  const { emergencyId } = event.notification.data;
  event.waitUntil(passOn(emergencyId, event.action || 'open'));
});

/** The page holds the session, so it is the page that answers. */
async function passOn(emergencyId, action) {
  const { scope } = self.registration;
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const page = windows.find(({ url }) => url.startsWith(scope));
  if (!page) {
    const path = emergencyId ? `emergencies/${emergencyId}` : '';
    return self.clients.openWindow(scope + path);
  }
  if (emergencyId) page.postMessage({ emergencyId, action });
  if (action !== 'decline') return page.focus();
}
