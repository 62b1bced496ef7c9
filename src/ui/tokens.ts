/** Other spacing is written as literal multiples of 4. */
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 48;
export const MAXIMUM_CONTENT_WIDTH = 640;

export const RADIUS = { small: 12, medium: 16, large: 24, full: 999 } as const;

export const TRANSITION_DURATION_MS = 250;
