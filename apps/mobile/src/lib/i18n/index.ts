import { i18n } from './basics';
import { strings } from './strings';

for (const [namespace, words] of Object.entries(strings)) i18n.addResourceBundle('en', namespace, words);

export { i18n };
