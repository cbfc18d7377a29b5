// Navigation uses no gestures in a browser, which spares it the download.
export { Fragment as GestureRoot } from 'react';
