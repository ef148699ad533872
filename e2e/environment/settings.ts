/** A Wednesday. The browser, the server and the importer all start from this instant. */
export const NOW = new Date('2026-03-11T10:00:00Z');

/** Inlined in the preview. Each worker's browser resolves it to that worker's own server. */
export const API_HOST = 'api.floodlit.localhost';
export const API_URL = `http://${API_HOST}`;

/** Under a reserved domain, and never contacted. */
export const PUBLIC_BASE_URL = 'https://floodlit.example';
export const PHOTO_URL = 'https://photos.floodlit.example/stadium.svg';
