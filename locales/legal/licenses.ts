export const LICENSES = {
  odbl: { label: 'ODbL 1.0', url: 'https://www.openstreetmap.org/copyright' },
  ccBy: { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  apache: { label: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  ofl: { label: 'OFL 1.1', url: 'https://openfontlicense.org' },
  mit: { label: 'MIT', url: 'https://opensource.org/license/mit' },
};
