// A browser has no background fetch, so the preview syncs only while it is open.
export {};
