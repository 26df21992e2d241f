import { formatDate, formatDays, formatHours } from '@hourwell/domain/format';
import { createInstance } from 'i18next';
import { stringBundles } from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React renders every string as text.
  interpolation: { escapeValue: false },
});

// A deep merge, so each feature adds to `screens`, `errors` and `validation`.
stringBundles.forEach(bundle => i18n.addResourceBundle('en', 'translation', bundle, true));

// Usable in strings as {{value, date}}, {{value, days}} and {{value, hours}}.
i18n.services.formatter.add('date', date => formatDate(date));
i18n.services.formatter.add('days', formatDays);
i18n.services.formatter.add('hours', formatHours);
