export const eat = {};
