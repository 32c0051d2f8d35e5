export const mealRecordSchemas = {};
