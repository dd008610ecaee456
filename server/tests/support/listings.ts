import { importBroadcasts } from '../../src/features/listings/importBroadcasts.ts';
import { importShowtimes } from '../../src/features/listings/importShowtimes.ts';
import { collectReport, writeInputFile } from '../catalog/importFiles.ts';
import { db, visitor } from './testServer.ts';

/** In São Paulo. */
const DEFAULT_SHOWTIME = {
  theater: 'Cine Aurora',
  lat: -23.55,
  lng: -46.64,
  title: 'Unlisted',
  year: '',
  starts_at: '2099-01-20 19:30',
  version: '',
};

export async function importCsv(text, options = {}) {
  const filePath = await writeInputFile(text, 'showtimes.csv');
  return collectReport((listener) => importShowtimes(db, filePath, options, listener));
}

/** Each of `rows` overrides cells of the default showtime. */
export function importShowtimeRows(rows, options) {
  const lines = rows.map((row) => Object.values({ ...DEFAULT_SHOWTIME, ...row }).join(','));
  return importCsv([Object.keys(DEFAULT_SHOWTIME).join(','), ...lines].join('\n'), options);
}

function formatProgramme({
  title = 'Jornal',
  start = '20990120200000 -0300',
  stop,
  children = '',
}) {
  const stopAttribute = stop ? ` stop="${stop}"` : '';
  return `<programme channel="one" start="${start}"${stopAttribute}><title>${title}</title>${children}</programme>`;
}

export async function importXmltv(text, options = { country: 'BR' }) {
  const filePath = await writeInputFile(text, 'guide.xml');
  return collectReport((listener) => importBroadcasts(db, filePath, options, listener));
}

/** Puts one programme on each line, starting at line 2. */
export function importProgrammes(programmes, options) {
  const opening = '<tv><channel id="one"><display-name>Canal Um FHD</display-name></channel>';
  return importXmltv([opening, ...programmes.map(formatProgramme), '</tv>'].join('\n'), options);
}

export async function getBody(path, query) {
  return (await visitor.get(path).query(query).expect(200)).body;
}

export function getSchedule(query = {}) {
  return getBody('/showtimes', { city: 'sao paulo', ...query });
}

export async function listEveningBroadcasts(query = {}) {
  const { items } = await getBody('/broadcasts', {
    city: 'sao paulo',
    date: '2099-01-20',
    ...query,
  });
  return items.flatMap((channel) => channel.broadcasts);
}
