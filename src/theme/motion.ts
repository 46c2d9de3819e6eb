/** A fast spring with little bounce, for Reanimated's `withSpring`. */
export const SPRING_CONFIG = { stiffness: 520, damping: 42, mass: 1 };

/** The same spring for Legend Motion. */
export const SPRING_TRANSITION = { type: 'spring', ...SPRING_CONFIG } as const;

/** A sheet has mounted and its spring has come to rest within this time. */
export const SETTLE_DURATION_MS = 450;
