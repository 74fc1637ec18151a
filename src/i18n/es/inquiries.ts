export const inquiries = {};

export const inquiriesErrors = {};
