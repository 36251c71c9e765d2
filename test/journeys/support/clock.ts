// The journeys' time. Each worker's starts at noon UTC today, far from midnight and the small hours.
const leadMs = new Date().setUTCHours(12, 0, 0, 0) - Date.now();

export const clock = { now: () => new Date(Date.now() + leadMs) };
