import { staff } from './en/staff';
import { i18n } from './index';

// Added with the console's screens, which keeps them out of the first load.
i18n.addResourceBundle('en', 'translation', { staff });
