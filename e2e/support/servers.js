// These ports differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = 8090;
export const PREVIEW_PORT = 8092;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
