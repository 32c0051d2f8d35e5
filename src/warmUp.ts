// A browser's first date formatter loads its time zones and locales, which takes about 20 ms.
if (process.env.EXPO_OS === 'web') new Intl.DateTimeFormat('en-GB', { dateStyle: 'full' }).format();
