importScripts('notification-clicks.js', 'offline-copy.js');

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim())
);
