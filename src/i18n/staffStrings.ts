import { staff } from './en/staff';
import { i18n } from './index';

// Imported by the console alone, so that members don't download its strings.
i18n.addResourceBundle('en', 'translation', { staff });
