// `npm run test:site` sets these variables. The defaults are the servers of `npm run dev`.
export const BASE_URL = process.env.E2E_BASE_URL ?? 'http://localhost:8081';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8000';
