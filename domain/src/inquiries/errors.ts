export const inquiriesErrors = {};
