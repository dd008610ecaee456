const CC_BY_3 = { name: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' };
const CC_BY_4 = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC0 = { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };
const OPEN_FONT_LICENSE = { name: 'SIL OFL 1.1', url: 'https://openfontlicense.org/' };

/** `subject` selects the text in `settings.credits`. */
export const ATTRIBUTIONS = [
  { subject: 'artwork', name: 'game-icons.net', url: 'https://game-icons.net/', license: CC_BY_3 },
  { subject: 'cities', name: 'GeoNames', url: 'https://www.geonames.org/', license: CC_BY_4 },
  { subject: 'catalog', name: 'Wikidata', url: 'https://www.wikidata.org/', license: CC0 },
  {
    subject: 'fonts',
    name: 'Google Fonts',
    url: 'https://fonts.google.com/',
    license: OPEN_FONT_LICENSE,
  },
] as const;
