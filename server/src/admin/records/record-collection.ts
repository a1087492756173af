import type { ServerContext } from '../../context.js';
import type { ManagedRecord, RecordStore } from '../../database/record-store.js';
import { createForm, createRefusedForm, describeChanges, parseForm } from '../forms/form.js';
import {
  OPERATORS,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
} from '../web/admin-route.js';
import type { Tag } from '../web/labels.js';
import {
  createEditRoutes,
  describeSubject,
  getRecord,
  readRecordVersion,
  showEditPage,
  type RecordEditor,
} from './record-editor.js';

/** One row of the list page. `cells` follow `columnTitles`. */
export interface RecordSummary {
  icon: string;
  /** An outlet colour for the icon. */
  color?: string;
  subtitle: string;
  cells: string[];
  tag: Tag;
}

/** Describes a kind of record that operators also list, create and archive. */
export interface RecordCollection<Row, Values> extends RecordEditor<Row, Values> {
  store: RecordStore<Row, Values>;
  icon: string;
  description: string;
  columnTitles: string[];
  initialValues?: Partial<Values>;
  archiving: { verb: string; pastTense: string; consequence: string };
  summarize: (records: Row[], context: ServerContext) => RecordSummary[] | Promise<RecordSummary[]>;
}

export const ARCHIVE_WORDING = { verb: 'Archive', pastTense: 'Archived' };

export function createCollectionRoutes<Row extends ManagedRecord & Partial<Values>, Values>(
  collection: RecordCollection<Row, Values>,
): AdminRoute[] {
  const { path } = collection;
  const routes: Omit<AdminRoute, 'roles'>[] = [
    { method: 'get', path, handle: request => showList(collection, request) },
    { method: 'get', path: `${path}/new`, handle: request => showNewForm(collection, request) },
    { method: 'post', path: `${path}/new`, handle: request => createRecord(collection, request) },
    {
      method: 'post',
      path: `${path}/:id/archive`,
      handle: request => setArchivedAt(collection, request, request.context.clock.now()),
    },
    {
      method: 'post',
      path: `${path}/:id/restore`,
      handle: request => setArchivedAt(collection, request, null),
    },
  ];
  // Listed last, since `/:id` would also match `/new`.
  const editRoutes = createEditRoutes(collection);
  return [...routes.map(route => ({ ...route, roles: OPERATORS })), ...editRoutes];
}

async function showList<Row extends ManagedRecord, Values>(
  collection: RecordCollection<Row, Values>,
  { context, query }: AdminRequest,
): Promise<AdminResponse> {
  const filter = { isArchived: query.show === 'archived', searchText: query.q ?? '' };
  const page = await collection.store.list(context.database, { ...filter, cursor: query.cursor });
  const summaries = await collection.summarize(page.rows, context);
  return { view: 'record-list', data: { collection, page, summaries, ...filter } };
}

async function showNewForm<Row, Values>(
  collection: RecordCollection<Row, Values>,
  { context }: AdminRequest,
): Promise<AdminResponse> {
  const form = createForm(await collection.loadFields(context), collection.initialValues);
  return { view: 'record-form', data: { editor: collection, form } };
}

async function createRecord<Row extends ManagedRecord, Values>(
  collection: RecordCollection<Row, Values>,
  { context, body, writeAuditEntry }: AdminRequest,
): Promise<AdminResponse> {
  const fields = await collection.loadFields(context);
  try {
    const values = parseForm(fields, body);
    const subject = await context.database.transaction(async transaction => {
      const entry = describeSubject(collection, await collection.store.insert(transaction, values));
      const details = describeChanges(fields, {}, values);
      await writeAuditEntry(transaction, { ...entry, action: `Added ${collection.noun}`, details });
      return entry.subject;
    });
    return { redirectPath: collection.path, notice: `${subject} added.` };
  } catch (error) {
    const form = createRefusedForm(fields, body, error);
    return { view: 'record-form', data: { editor: collection, form }, status: form.status };
  }
}

async function setArchivedAt<Row extends ManagedRecord & Partial<Values>, Values>(
  collection: RecordCollection<Row, Values>,
  request: AdminRequest,
  archivedAt: Date | null,
): Promise<AdminResponse> {
  const { context, writeAuditEntry } = request;
  const record = await getRecord(collection, request);
  const key = readRecordVersion(record, request);
  const entry = describeSubject(collection, record);
  const verb = archivedAt ? collection.archiving.pastTense : 'Restored';

  try {
    await context.database.transaction(async transaction => {
      await collection.store.setArchivedAt(transaction, key, archivedAt);
      const action = `${verb} ${collection.noun}`;
      await writeAuditEntry(transaction, { ...entry, action, details: [] });
    });
    return { redirectPath: collection.path, notice: `${entry.subject} ${verb.toLowerCase()}.` };
  } catch (error) {
    const { fields, values } = createForm(await collection.loadFields(context, record), record);
    const form = createRefusedForm(fields, values, error);
    return showEditPage(collection, request, { record, form });
  }
}
