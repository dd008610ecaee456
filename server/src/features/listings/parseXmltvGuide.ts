import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { ImportReport } from '../catalog/importReport.ts';
import type { TitleKind } from '../titles/codes.ts';
import { createListedTitle } from './listedTitles.ts';
import { getChildTexts, readXmltvElements, type XmltvElement } from './readXmltvElements.ts';
import type { BroadcastRecord } from './writeQueries.ts';

/** XMLTV reads a time without an offset as UTC. */
const TIME_PATTERN =
  /^(?<date>[12]\d{7})(?<time>\d{4}|\d{6})\s*(?:(?<offset>[+-]\d{2}:?\d{2})|Z|UTC|GMT)?$/;
const PICTURE_FORMAT_SUFFIX_PATTERN = /(\s+(SD|HD|FHD|UHD|4K|\[H\.?26[45]\]))+$/i;
const MOVIE_CATEGORY_PATTERN = /^(movie|film|pel[ií]cula|cine)/i;
const SHOW_CATEGORY_PATTERN =
  /^(s[eé]rie|(tele)?novela|news|notici|jornal|informativo|talk|entrevista|varie|reality|e?sport|deport)/i;
const MIN_MOVIE_MINUTES = 70;

interface Programme {
  lineNumber: number;
  name: string;
  originalName?: string;
  episodeName?: string;
  kind?: TitleKind;
  year?: number;
  startsAt: Date;
  endsAt: Date | null;
}

interface GuideChannel {
  xmltvId: string;
  name: string;
  broadcasts: BroadcastRecord[];
}

function parseXmltvTime(text = ''): Date | null {
  const { date, time, offset = 'Z' } = TIME_PATTERN.exec(text.trim())?.groups ?? {};
  const instant = date && time ? parseISO(`${date}T${time}${offset}`) : null;
  return isValid(instant) ? instant : null;
}

function getStatedKind(element: XmltvElement): TitleKind | undefined {
  const categories = getChildTexts(element, 'category');
  if (categories.some((text) => MOVIE_CATEGORY_PATTERN.test(text))) return 'movie';
  if (categories.some((text) => SHOW_CATEGORY_PATTERN.test(text))) return 'show';
  return getChildTexts(element, 'episode-num').some((text) => /\d/.test(text)) ? 'show' : undefined;
}

function parseProgramme(element: XmltvElement): Programme | { problem: string } {
  const { channel, start, stop } = element.attributes;
  const [name, originalName] = getChildTexts(element, 'title');
  const startsAt = parseXmltvTime(start);
  const endsAt = parseXmltvTime(stop);
  if (!channel) return { problem: 'channel is missing' };
  if (!name) return { problem: 'title is missing' };
  if (!startsAt)
    return { problem: `start="${start ?? ''}" is not a time such as 20270131193000 -0300` };
  if (stop && !(endsAt && endsAt > startsAt)) {
    return { problem: `stop="${stop}" is not a time after start` };
  }

  const yearText = getChildTexts(element, 'date')[0]?.match(/^\d{4}/)?.[0];
  return {
    lineNumber: element.lineNumber,
    name,
    originalName,
    episodeName: getChildTexts(element, 'sub-title').find((text) => text !== name),
    kind: getStatedKind(element),
    year: yearText ? Number(yearText) : undefined,
    startsAt,
    endsAt,
  };
}

/** Orders by start. Of the programmes that start together, keeps the first and reports the rest. */
function orderProgrammes(programmes: Programme[], report: ImportReport): Programme[] {
  const programmesByStart = new Map<number, Programme>();
  for (const programme of programmes) {
    const earlier = programmesByStart.get(programme.startsAt.getTime());
    if (earlier) {
      report.skipRow(
        `line ${programme.lineNumber}`,
        `repeats the channel and start of line ${earlier.lineNumber}`,
      );
    } else {
      programmesByStart.set(programme.startsAt.getTime(), programme);
    }
  }
  return [...programmesByStart.values()].sort(
    (left, right) => left.startsAt.getTime() - right.startsAt.getTime(),
  );
}

function createBroadcast(programme: Programme, nextProgramme?: Programme): BroadcastRecord {
  const { startsAt, episodeName } = programme;
  const endsAt = programme.endsAt ?? nextProgramme?.startsAt ?? addHours(startsAt, 1);
  // Keeps a short programme from linking to a film of the same name.
  const isShort = differenceInMinutes(endsAt, startsAt) < MIN_MOVIE_MINUTES;
  const kind = programme.kind ?? (isShort ? 'show' : undefined);
  return { title: createListedTitle({ ...programme, kind }), episodeName, startsAt, endsAt };
}

/** Returns the channels that have valid programmes, and reports the other programmes. */
export async function parseXmltvGuide(
  filePath: string,
  report: ImportReport,
): Promise<GuideChannel[]> {
  const namesByChannel = new Map<string, string | undefined>();
  const programmesByChannel = new Map<string, Programme[]>();
  let programmeCount = 0;

  await readXmltvElements(filePath, (element) => {
    const { id = '', channel = '' } = element.attributes;
    if (element.name === 'channel')
      namesByChannel.set(id, getChildTexts(element, 'display-name')[0]);
    if (element.name !== 'programme') return;

    programmeCount += 1;
    report.reportProgress('Reading programmes', programmeCount);
    const programme = parseProgramme(element);
    if ('problem' in programme) {
      report.skipRow(`line ${element.lineNumber}`, programme.problem);
      return;
    }
    const programmes = programmesByChannel.get(channel) ?? [];
    programmes.push(programme);
    programmesByChannel.set(channel, programmes);
  });

  return [...programmesByChannel].map(([xmltvId, programmes]) => ({
    xmltvId,
    name: (namesByChannel.get(xmltvId) ?? xmltvId).replace(PICTURE_FORMAT_SUFFIX_PATTERN, ''),
    broadcasts: orderProgrammes(programmes, report).map((programme, index, ordered) =>
      createBroadcast(programme, ordered[index + 1]),
    ),
  }));
}
