export const trainingRecordSchemas = {};
