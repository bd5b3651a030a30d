/** The end-to-end tests set this entry to `denied`. */
export const FAKE_PERMISSION_KEY = 'planloomDev/pushPermission';
