export const DEFAULT_API_PORT = 8080;
