export const SENDER_BLOCKED = 'You have been blocked from writing in this thread.';
export const UPLOAD_GONE = 'This photo is no longer available. Add it again.';
