export const COVER_PRESETS = [10, 20, 25, 50, 100].map((value) => ({ value, label: `${value}%` }));
