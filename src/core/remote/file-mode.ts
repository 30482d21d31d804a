export const OWNER_WRITE = 0o200;
export const GROUP_AND_OTHER_WRITE_BITS = 0o022;
