import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
export const SITE_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist/web');
