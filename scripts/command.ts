import { fileURLToPath } from 'node:url';

// `npm start` and the package's command. Bundled into build/, which is also one folder down.
process.env.APP_MODE ||= 'local';
process.env.WEB_DIR ||= fileURLToPath(new URL('../dist', import.meta.url));
void import('../backend/src/main');
