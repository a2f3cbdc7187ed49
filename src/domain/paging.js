/** The number of rows that a list loads first. */
export const PAGE_SIZE = 40;
