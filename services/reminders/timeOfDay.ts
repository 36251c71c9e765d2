// "HH:mm" as a Date and back. A time of day belongs to no zone, and UTC has no clock changes to shift it.
export const timeAsDate = (time: string) => new Date(`2020-01-01T${time}:00Z`);

export const timeOfDate = (date: Date) => date.toISOString().slice(11, 16);
