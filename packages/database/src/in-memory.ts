/** As a data folder: keep nothing on disk. */
export const IN_MEMORY = 'memory://';
