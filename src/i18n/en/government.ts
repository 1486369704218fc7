export const government = {};
