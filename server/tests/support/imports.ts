import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';
import { ZipFile } from 'yazl';

import { getListItems } from './lists.ts';
import { runPendingJobs } from './testServer.ts';

/** `linesByPath` maps each file's path to its lines. */
export function createArchive(linesByPath) {
  const archive = new ZipFile();
  for (const [path, lines] of Object.entries<string[]>(linesByPath)) {
    archive.addBuffer(Buffer.from(lines.join('\n')), path);
  }
  archive.end();
  return buffer(archive.outputStream);
}

export async function readArchive(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const textByPath: Record<string, string> = {};
  for await (const entry of archive.eachEntry()) {
    textByPath[entry.fileName] = String(await buffer(await archive.openReadStreamPromise(entry)));
  }
  return textByPath;
}

export async function runImportJobs(user, { id }) {
  await runPendingJobs();
  return (await user.api.get(`/imports/${id}`).expect(200)).body;
}

/** `content` is a file's bytes or its lines. Returns the import after parsing. */
export async function uploadFile(user, content, fileName = 'export.csv') {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const response = await user.api.post('/imports').attach('file', bytes, fileName).expect(200);
  return runImportJobs(user, response.body);
}

export function confirmImport(user, { id }) {
  return user.api.post(`/imports/${id}/confirm`).expect(200);
}

export async function importFile(user, content, fileName?) {
  const upload = await uploadFile(user, content, fileName);
  await confirmImport(user, upload);
  return runImportJobs(user, upload);
}

export async function importArchive(user, linesByPath) {
  return importFile(user, await createArchive(linesByPath), 'export.zip');
}

/** `collection` is `notices`, `ambiguous-entries` or `diary-entries`. */
export async function listImportItems(user, { id }, collection) {
  return (await user.api.get(`/imports/${id}/${collection}`).expect(200)).body.items;
}

/** Returns all of a user's lists with their items, without the fields that identify the account. */
export async function getLibrary(user) {
  const { body } = await user.api.get('/lists').expect(200);
  return Promise.all(
    body.items.map(async ({ id, name, description, template, targetCount, isPublic }) => {
      const items = (await getListItems(user, id)).map(({ title, note, score, watchedOn }) => ({
        titleId: title.id,
        name: title.name,
        note,
        score,
        watchedOn,
      }));
      return { name, description, template, targetCount, isPublic, items };
    }),
  );
}

/** Returns the lines of a Letterboxd list file. */
export function createListLines(itemLines, { name = 'Mexico', description = 'Home' } = {}) {
  const metadataLines = [
    'Date,Name,Tags,URL,Description',
    `2021-05-01,${name},,https://boxd.it/list,${description}`,
  ];
  return [
    'Letterboxd list export v7',
    ...metadataLines,
    '',
    'Position,Name,Year,URL,Description',
    ...itemLines,
  ];
}
