/** The web app is served by the API's own origin. */
export const SERVER_URL: string = window.location.origin;
