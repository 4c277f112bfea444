/** The address of the riders' server. Expo writes the variable into the bundle when it builds. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8787';
