process.env.APP_MODE ??= 'local';
console.log('Starting the server…');
void import('../backend/src/main');
