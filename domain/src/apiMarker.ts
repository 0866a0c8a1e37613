/** Present on every API response. The app treats a response without it, such as a captive portal's, as offline. */
export const API_MARKER_HEADER = 'prelude-api';
