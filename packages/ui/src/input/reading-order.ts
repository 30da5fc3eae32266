/** Props for a recycling list. A phone's screen reader goes by place on the screen, so it needs none. */
export const IN_READING_ORDER = {};
