import { staff } from './en/staff';
import { i18n } from './index';

// Imported by each of the console’s routes, so that members don't download its strings.
i18n.addResourceBundle('en', 'translation', { staff });
