export const DEV_API_PORT = 3000;
export const DEV_BUNDLER_PORT = 8081;
