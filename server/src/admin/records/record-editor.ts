import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import {
  createVersionConflictError,
  type EditableStore,
  type RecordVersion,
} from '../../database/record-store.js';
import { parseInput } from '../../http/parse-input.js';
import { createNotFoundError } from '../../http/problem.js';
import type { AuditArea, AuditDetail } from '../audit/audit.dto.js';
import { listRecentHistory } from '../audit/audit.service.js';
import {
  createForm,
  createRefusedForm,
  describeChanges,
  parseForm,
  type Fields,
  type Form,
} from '../forms/form.js';
import {
  OPERATORS,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
  type PageResponse,
} from '../web/admin-route.js';

const versionSchema = z.object({ version: z.coerce.number().int().min(1).max(1_000_000_000) });

/** Describes the edit page of one kind of record. */
export interface RecordEditor<Row, Values> {
  /** The list page. A record's page is `<path>/<id>`. */
  path: string;
  title: string;
  /** Singular and lower case. */
  noun: string;
  auditArea: AuditArea;
  store: EditableStore<Row, Values>;
  /** Groups the fields into cards. */
  sections: { title: string; description?: string; fieldNames: (keyof Values)[] }[];
  /** `record` is undefined for a new record. */
  loadFields: (context: ServerContext, record?: Row) => Fields<Values> | Promise<Fields<Values>>;
  getName: (record: Row) => string;
}

export function createEditRoutes<Row extends RecordVersion & Partial<Values>, Values>(
  editor: RecordEditor<Row, Values>,
): AdminRoute[] {
  const path = `${editor.path}/:id`;
  return [
    {
      method: 'get',
      path,
      roles: OPERATORS,
      async handle(request) {
        const record = await getRecord(editor, request);
        const form = createForm(await editor.loadFields(request.context, record), record);
        return showEditPage(editor, request, { record, form });
      },
    },
    { method: 'post', path, roles: OPERATORS, handle: request => saveRecord(editor, request) },
  ];
}

export async function getRecord<Row, Values>(
  editor: RecordEditor<Row, Values>,
  { context, params: { id = '' } }: AdminRequest,
): Promise<Row> {
  const record = await editor.store.find(context.database, id);
  if (!record) throw createNotFoundError(editor.noun, id);
  return record;
}

/** Returns the record's id with the version that the submitted page was showing. */
export function readRecordVersion({ id }: RecordVersion, { body }: AdminRequest): RecordVersion {
  return { id, ...parseInput(versionSchema, body, 'body') };
}

export function describeSubject<Row extends RecordVersion, Values>(
  editor: RecordEditor<Row, Values>,
  record: Row,
) {
  const subjectPath = `${editor.path}/${record.id}`;
  return { area: editor.auditArea, subject: editor.getName(record), subjectPath };
}

interface EditPageState<Row> {
  record: Row;
  form: Form & { status?: number };
  /** The version that the form submits. Defaults to the record's. */
  version?: number;
  /** How the submitted values differ from another operator's newer edit. */
  conflicts?: AuditDetail[];
}

export async function showEditPage<Row extends RecordVersion, Values>(
  editor: RecordEditor<Row, Values>,
  { context }: AdminRequest,
  state: EditPageState<Row>,
): Promise<PageResponse> {
  const { subject, subjectPath } = describeSubject(editor, state.record);
  const history = await listRecentHistory(context.database, subjectPath);
  const data = { editor, subject, history, version: state.record.version, ...state };
  return { view: 'record-form', data, status: state.form.status };
}

async function saveRecord<Row extends RecordVersion & Partial<Values>, Values>(
  editor: RecordEditor<Row, Values>,
  request: AdminRequest,
): Promise<AdminResponse> {
  const { context, body, writeAuditEntry } = request;
  const record = await getRecord(editor, request);
  const key = readRecordVersion(record, request);
  const fields = await editor.loadFields(context, record);

  try {
    const values = parseForm(fields, body);
    const details = describeChanges(fields, record, values);
    if (details.length === 0) {
      return { redirectPath: editor.path, notice: 'There were no changes to save.' };
    }
    if (key.version !== record.version) {
      // The form takes the new version: having seen the differences, the operator may save again.
      const form = createRefusedForm(fields, body, createVersionConflictError(key));
      return await showEditPage(editor, request, { record, form, conflicts: details });
    }

    const subject = await context.database.transaction(async transaction => {
      const entry = describeSubject(editor, await editor.store.update(transaction, key, values));
      await writeAuditEntry(transaction, { ...entry, action: `Edited ${editor.noun}`, details });
      return entry.subject;
    });
    return { redirectPath: editor.path, notice: `${subject} saved.` };
  } catch (error) {
    const form = createRefusedForm(fields, body, error);
    return showEditPage(editor, request, { record, form, version: key.version });
  }
}
