export function listLicences(): { name: string; text: string; libraries: string[] }[];
