const MEGABYTE = 1024 * 1024;

/** Every stated limit. The app checks them before sending and the server again on arrival. */
export const limits = {
  nameLength: 200,
  addressLength: 500,
  noteLength: 2000,
  containerNumberLength: 20,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  photosPerReport: 10,
  /** From one person. */
  photosPerOrder: 50,
  photoLongEdge: 2000,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  photoSidePixels: 20_000,
  bodyBytes: MEGABYTE,
  pageSize: 50,
  maxPageSize: 200,
  stopsPerDay: 500,
  historyDays: 30,
  invitationDays: 7,
} as const;
