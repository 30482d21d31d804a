/** The first message of each page. It is not valid JSON, so no event can equal it. */
export const READY_MESSAGE = "ready";
