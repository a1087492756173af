import type { ServerContext } from '../context.js';

/** Processes `records` in order. One failure skips no other record, and fails the run at the end. */
export async function processEach<Item extends { id: string }>(
  context: ServerContext,
  records: Item[],
  processRecord: (record: Item) => Promise<void>,
): Promise<void> {
  const failedIds: string[] = [];
  for (const record of records) {
    try {
      await processRecord(record);
    } catch (error) {
      context.logger.error({ err: error, recordId: record.id }, 'Failed to process record');
      failedIds.push(record.id);
    }
  }
  if (failedIds.length > 0) throw new Error(`Failed to process records ${failedIds.join(', ')}`);
}
