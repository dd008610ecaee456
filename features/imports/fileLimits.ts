import { LIMITS } from '@/lib/api/generated/limits';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = LIMITS.importFile.maxBytes / BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = LIMITS.importFile.maxUnpackedBytes / BYTES_PER_MEGABYTE;
