export const LIMITS = { leastTestable: 5, leastOnSurface: 7, leastTestableOnSurface: 10 };
